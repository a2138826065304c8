import type { Clock } from '../../clock.js';
import type { Config } from '../../config.js';
import type { Database } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import type { Viewer } from '../auth/tokens.js';
import { postToGorush } from './gorush.js';
import type { Device, PushPayload } from './schemas.js';

export interface PushSender {
  /** Gives `token` to the owner's current sign-in. Any earlier owner of the token loses it. */
  register(token: string, platform: Device['platform'], owner: Viewer): Promise<void>;
  /** Notifies all of the user's devices. Rejects if a retry could succeed. */
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** Without PUSH_GATEWAY_URL it keeps registrations and sends nothing. */
export function createPushSender(config: Config, db: Database, clock: Clock): PushSender {
  const { PUSH_GATEWAY_URL: gatewayUrl, APPLE_BUNDLE_ID: bundleId } = config;

  return {
    async register(token, platform, owner) {
      const registration = { platform, userId: owner.id, authTokenId: owner.tokenId };
      await db
        .insertInto('deviceTokens')
        .values({ token, ...registration })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
        .execute();
      await db
        .deleteFrom('deviceTokens')
        .where('authTokenId', '=', owner.tokenId)
        .where('token', '!=', token)
        .execute();
    },

    async send(userId, payload) {
      if (!gatewayUrl) return;
      const devices = await db
        .selectFrom('deviceTokens')
        .select(['token', 'platform'])
        .where('userId', '=', userId)
        .execute();
      if (devices.length === 0) return;
      const now = clock.now();
      const { deadTokens, errors } = await postToGorush({
        gatewayUrl,
        bundleId,
        devices,
        payload,
        now,
      });
      if (deadTokens.length > 0) {
        await db.deleteFrom('deviceTokens').where(isAnyOf('token', deadTokens)).execute();
      }
      if (errors.length > 0) throw new Error(`The push gateway reported: ${errors.join('; ')}`);
    },
  };
}
