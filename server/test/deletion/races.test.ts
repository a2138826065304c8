import { expect, it } from 'vitest';
import { getSampleUpload } from '../../dev/sample-media.js';
import { lockConversations, lockUsers } from '../../src/db/locks.js';
import { createMedia } from '../../src/modules/media/service.js';
import { runInLockOrder } from '../support/lock-order.js';
import { listMediaFiles } from '../support/media.js';
import { createMember } from '../support/members.js';
import { suspendMember } from '../support/safety.js';
import { setUpTestServer } from '../support/test-server.js';
import { createThread } from '../support/threads.js';

const server = await setUpTestServer();

it("commits a thread's first message and its recipient's deletion without a deadlock", async () => {
  const { sender, recipient, threadId } = await createThread(server);

  const results = await runInLockOrder(
    server,
    (transaction) => lockConversations(transaction, [threadId]),
    [() => sender.socket.sendMessage({ threadId, body: 'Hello' }), () => recipient.delete('/me')],
  );

  expect(results).toMatchObject([{ type: 'message.ack' }, { status: 204 }]);
});

it('keeps the suspension of a user who signs in during their deletion', async () => {
  const member = await createMember(server);
  const { email } = member;
  await suspendMember(server, member);
  await server.visitor.post('/auth/email/request', { email });
  const code = server.smtpSink.findCode(email);

  const results = await runInLockOrder(
    server,
    (transaction) => lockUsers(transaction, [member.id]),
    [() => member.delete('/me'), () => server.visitor.post('/auth/email/verify', { email, code })],
  );

  expect(results).toMatchObject([{ status: 204 }, { body: { code: 'suspended' } }]);
});

it('stores nothing of an upload that finishes after the erasure of its owner', async () => {
  const member = await createMember(server);

  const upload = createMedia(server.context, member.id, async () => {
    await member.delete('/me');
    await server.runJobs();
    return getSampleUpload('sunrise');
  });

  await expect(upload).rejects.toMatchObject({ code: 'not_found' });
  expect(await listMediaFiles(server)).toEqual([]);
  expect(await server.context.db.selectFrom('media').select('key').execute()).toEqual([]);
});
