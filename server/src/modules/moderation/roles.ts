import type { Database } from '../../db/database.js';
import type { UserRole } from '../../db/schema.generated.js';
import { publishEvents } from '../../realtime/publish.js';
import { idSchema } from '../../validation.js';
import { emailSchema } from '../auth/schemas.js';

/** Sets the role of the one user whose id or e-mail address is `identifier`. */
export function setUserRole(db: Database, identifier: string, role: UserRole): Promise<void> {
  const userId = idSchema.safeParse(identifier).data;
  const email = emailSchema.safeParse(identifier).data ?? identifier;
  return db.transaction().execute(async (transaction) => {
    const users = await transaction
      .updateTable('users')
      .set({ role })
      .where((eb) => (userId ? eb('id', '=', userId) : eb('email', '=', email)))
      .where('status', '!=', 'deleted')
      .returning('id')
      .execute();
    const [user, ...otherUsers] = users;
    if (!user) throw new Error(`No user has the id or e-mail address "${identifier}".`);
    if (otherUsers.length > 0) {
      const ids = users.map(({ id }) => id).join(', ');
      throw new Error(`Several users have the address "${identifier}". Pass one id of: ${ids}.`);
    }
    await publishEvents(transaction, [{ userId: user.id, event: { type: 'account.updated' } }]);
  });
}
