import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { idSchema } from '../../validation.js';
import { loadMediaRefs } from '../media/refs.js';
import { mediaRefSchema } from '../media/schemas.js';
import { isMatchOf } from './visibility.js';

export const personSchema = z
  .object({
    id: idSchema,
    appearance: z.enum(['named', 'anonymous', 'deleted']),
    name: z.string().describe('The display name, the handle, or "Deleted user".'),
    photo: mediaRefSchema.nullable(),
  })
  .meta({ id: 'Person' });

export type Person = z.infer<typeof personSchema>;

/**
 * `public` surfaces (posts, interest pages, follow lists) follow only the anonymity setting.
 * On `personal` ones (threads, inbox, profile) the user and their matches also see name and photo.
 */
export type Surface = 'public' | 'personal';

/**
 * Decides how users appear to a viewer. It is the only code that puts another user's name or
 * photo into a response. Returns a lookup function for the ids in `userIds`.
 */
export async function loadPersons(
  context: Context,
  viewerId: string,
  userIds: readonly string[],
  surface: Surface,
  db: Database = context.db,
): Promise<(userId: string) => Person> {
  const profiles = await db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select(['userId', 'displayName', 'anonymousHandle', 'photoKey', 'isAnonymous'])
    .$if(surface === 'personal', (query) =>
      query.select(isMatchOf(viewerId, 'profiles.userId').as('isMatch')),
    )
    .where(isAnyOf('profiles.userId', userIds))
    .where('users.status', '!=', 'deleted')
    .execute();

  const isNamed = (profile: (typeof profiles)[number]) =>
    !profile.isAnonymous ||
    (surface === 'personal' && (profile.userId === viewerId || profile.isMatch === true));
  const photos = await loadMediaRefs(
    context,
    db,
    profiles.filter(isNamed).map((profile) => profile.photoKey),
  );
  const profilesById = new Map(profiles.map((profile) => [profile.userId, profile]));

  return (id) => {
    const profile = profilesById.get(id);
    if (!profile) return { id, appearance: 'deleted', name: 'Deleted user', photo: null };
    if (!isNamed(profile))
      return { id, appearance: 'anonymous', name: profile.anonymousHandle, photo: null };
    return {
      id,
      appearance: 'named',
      name: profile.displayName,
      photo: photos.get(profile.photoKey) ?? null,
    };
  };
}
