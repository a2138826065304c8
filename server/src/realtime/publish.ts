import { sql } from 'kysely';
import type { Database } from '../db/database.js';
import type { CloseReason, ServerEvent } from './protocol.js';

// Notifications reach every process through NOTIFY. Published inside a transaction, they are
// delivered in order when it commits, and never if it rolls back.

export const CHANNEL = 'quindi_events';

/** PostgreSQL accepts 8,000 bytes; the rest is left for the prefix and brackets. */
const MAX_PAYLOAD_BYTES = 7900;

/** A small event. Message text does not fit in a payload, so it travels as a MessageChange. */
export interface UserEvent {
  userId: string;
  event: ServerEvent;
}

/** Each process loads the message and shows it to those of `userIds` who are connected to it. */
export interface MessageChange {
  messageId: string;
  userIds: string[];
  change: 'created' | 'updated';
}

export interface Disconnect {
  userId: string;
  /** Limits the disconnect to one device. */
  tokenId?: string;
  reason: CloseReason;
}

export type Notification = UserEvent | MessageChange | Disconnect;

/** Packs notifications into as few JSON arrays as fit the payload limit. */
function packNotifications(notifications: readonly Notification[]): string[] {
  const payloads: string[] = [];
  let entries: string[] = [];
  let byteCount = 0;
  for (const notification of notifications) {
    const entry = JSON.stringify(notification);
    const entryByteCount = Buffer.byteLength(entry) + 1;
    if (byteCount + entryByteCount > MAX_PAYLOAD_BYTES) {
      payloads.push(`[${entries.join(',')}]`);
      entries = [];
      byteCount = 0;
    }
    entries.push(entry);
    byteCount += entryByteCount;
  }
  return [...payloads, `[${entries.join(',')}]`];
}

/** A payload is a JSON array, prefixed with the id of a process that should ignore it, if any. */
async function publishNotifications(
  db: Database,
  notifications: readonly Notification[],
  prefix = '',
) {
  if (notifications.length === 0) return;
  // JSON has no raw line breaks, so one can separate the payloads.
  const payloads = packNotifications(notifications).join('\n');
  await sql`
    select count(pg_notify(${CHANNEL}, ${prefix} || payload))
    from string_to_table(${payloads}, chr(10)) as payload
  `.execute(db);
}

export function parsePayload(payload: string, processId: string): Notification[] {
  if (payload.startsWith(processId)) return [];
  return JSON.parse(payload.slice(payload.indexOf('['))) as Notification[];
}

export function publishEvents(db: Database, events: readonly (UserEvent | MessageChange)[]) {
  return publishNotifications(db, events);
}

export function publishDisconnect(db: Database, disconnect: Disconnect) {
  return publishNotifications(db, [disconnect]);
}

/** For the message path, which delivers to the sockets of its own process directly. */
export function publishMessagesToOtherProcesses(
  db: Database,
  processId: string,
  changes: readonly MessageChange[],
) {
  return publishNotifications(db, changes, processId);
}
