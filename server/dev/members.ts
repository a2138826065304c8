import type { Context } from '../src/context.js';
import type { UserRole } from '../src/db/schema.generated.js';
import type { ProfileChanges } from '../src/modules/account/schemas.js';
import { saveProfile } from '../src/modules/account/service.js';
import { createEmailIdentity, findOrCreateUser } from '../src/modules/auth/service.js';
import { catalogInterests } from '../src/modules/interests/catalog.js';
import { setUserRole } from '../src/modules/moderation/roles.js';

export interface MemberFields extends Omit<ProfileChanges, 'interestIds'> {
  email: string;
  displayName: string;
  interestSlugs: readonly string[];
  role?: UserRole;
}

export function getInterestId(slug: string): string {
  const interest = catalogInterests.find((entry) => entry.slug === slug);
  if (!interest) throw new Error(`The catalog has no interest with slug "${slug}".`);
  return interest.id;
}

/** Creates a user who has finished onboarding, and returns their account. */
export async function createMemberAccount(context: Context, fields: MemberFields) {
  const { email, interestSlugs, role, ...profileFields } = fields;
  const { id } = await findOrCreateUser(context, createEmailIdentity(email));
  if (role === 'moderator') await setUserRole(context.db, id, role);
  const interestIds = interestSlugs.map(getInterestId);
  return saveProfile(context, id, {
    ...profileFields,
    interestIds,
    birthYear: 1994,
    acceptedTerms: true,
  });
}
