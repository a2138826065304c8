import { z } from 'zod';
import { setUserRole } from '../modules/moderation/roles.js';
import { exitWithError, runCommand } from './run-command.js';

const USAGE = 'Usage: npm run moderator -- <grant|revoke> <e-mail address or user id>';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), z.string()]);
const [command, identifier] =
  argumentsSchema.safeParse(process.argv.slice(2)).data ?? exitWithError(USAGE);

await runCommand(async ({ db, pool }) => {
  const role = command === 'grant' ? 'moderator' : 'member';
  await setUserRole(db, identifier, role);
  console.log(`${identifier} now has the role ${role}.`);
  await pool.end();
});
