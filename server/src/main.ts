import { runCommand } from './cli/run-command.js';
import { runServer } from './run-server.js';

await runCommand(runServer);
