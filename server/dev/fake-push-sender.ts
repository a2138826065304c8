import type { PushSender } from '../src/modules/push/sender.js';

/** Keeps registrations as `sender` does, and logs each notification instead of sending it. */
export function createFakePushSender(sender: PushSender): PushSender {
  return {
    ...sender,
    send(userId, { title, body, data }) {
      console.log(`Push to ${userId}: ${title}: ${body} ${JSON.stringify(data)}`);
      return Promise.resolve();
    },
  };
}
