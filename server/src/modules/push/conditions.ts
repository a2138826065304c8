import { sql } from 'kysely';

/** SQL condition on `profiles`: the user is active and has registered a device. */
export const canReceivePush = sql<boolean>`(
  exists (select from device_tokens where device_tokens.user_id = profiles.user_id)
  and (select status from users where users.id = profiles.user_id) = 'active'
)`;
