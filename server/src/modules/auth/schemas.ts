import { z } from 'zod';
import { accountSchema } from '../account/schemas.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, ''));

export const signInResultSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'SignInResult' });
