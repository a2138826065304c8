import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { attachMedia } from '../../src/modules/media/attachments.js';
import { CLOSE_CODES } from '../../src/realtime/protocol.js';
import { uploadPhoto } from '../support/media.js';
import { setUpTestServer } from '../support/test-server.js';
import { createThread } from '../support/threads.js';

const server = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { db } = server.context;

it('rejects an upload that another transaction is attaching, without delaying the batch', async () => {
  const { sender, threadId } = await createThread(server);
  const { key } = await uploadPhoto(sender);

  const replies = await db.transaction().execute(async (transaction) => {
    await attachMedia(transaction, sender.id, [key], ['photo']);
    return Promise.all([
      sender.socket.sendMessage({ threadId, mediaKey: key }),
      sender.socket.sendMessage({ threadId, body: 'Hello' }),
    ]);
  });

  expect(replies).toMatchObject([{ code: 'invalid_attachment' }, { type: 'message.ack' }]);
});

it('makes the recipient resync when COMMIT fails, since the message may be stored', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  await sql`
    create function end_connection() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create constraint trigger end_connection after insert on messages
      initially deferred for each row execute function end_connection();
  `.execute(db);
  onTestFinished(async () => void (await sql`drop function end_connection cascade`.execute(db)));

  const reply = await sender.socket.sendMessage({ threadId, body: 'Hello' });

  expect(reply).toMatchObject({ code: 'service_unavailable' });
  expect(await recipient.socket.closeCode).toBe(CLOSE_CODES.unavailable);
});
