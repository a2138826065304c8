import { domainToUnicode } from 'node:url';
import { z } from 'zod';
import { accountSchema } from '../account/schemas.js';

/** The HTML standard's syntax, with letters of every script and at least two domain labels. */
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** Gives the spellings of one address the same form, including a domain written in Punycode. */
function normalizeEmail(email: string): string {
  return email
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=@).+/, (domain) => domainToUnicode(domain));
}

export const emailSchema = z
  .string()
  .trim()
  .max(254, { abort: true })
  .overwrite(normalizeEmail)
  .refine((email) => EMAIL_PATTERN.test(email), 'must be an e-mail address');

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, ''));

export const signInResultSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'SignInResult' });
