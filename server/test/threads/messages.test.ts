import { describe, expect, it } from 'vitest';
import { eraseMessageContent } from '../../src/modules/threads/message-changes.js';
import { uploadPhoto, uploadVideo, uploadVoiceNote } from '../support/media.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createThread, getHistory, getThread, sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer();
const FAMILY_EMOJI = '👨‍👩‍👧';

async function createMessage() {
  const thread = await createThread(server);
  const message = await sendDirectMessage(thread.sender, thread.threadId, 'Hello');
  return { ...thread, message, path: `/threads/${thread.threadId}/messages/${message.id}` };
}

describe('sending', () => {
  it("delivers to the partner and to the sender's other devices", async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const otherDevice = await connectSocket(server.url, sender.token);

    await sendDirectMessage(sender, threadId, 'Hello');

    expect(await recipient.socket.waitForEvent('dm.message')).toMatchObject({
      threadId,
      message: { body: 'Hello', sender: 'partner' },
    });
    expect((await otherDevice.waitForEvent('dm.message')).message).toMatchObject({ sender: 'me' });
  });

  it('stores and counts a message once when it is retried on a new connection', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const { key: mediaKey } = await uploadPhoto(sender);
    const fields = { threadId, mediaKey, clientMessageId: 'retried' };
    await sender.socket.sendMessage(fields);

    const reply = await (await connectSocket(server.url, sender.token)).sendMessage(fields);

    expect(reply).toMatchObject({ type: 'message.ack', message: { sequence: 1 } });
    expect(await getThread(recipient, threadId)).toMatchObject({ lastSequence: 1, unreadCount: 1 });
  });

  it.each([
    ['photo', uploadPhoto],
    ['voice', uploadVoiceNote],
  ])('gives the partner a downloadable %s', async (type, upload) => {
    const { sender, recipient, threadId } = await createThread(server);
    const { key } = await upload(sender);

    await sendDirectMessage(sender, threadId, '', { mediaKey: key });

    const [message] = (await getHistory(recipient, threadId)).items;
    expect(message).toMatchObject({ body: null, media: { key, type } });
    const url = message?.kind === 'text' && message.media?.url;
    expect((await fetch(`${server.url}${url}`)).status).toBe(200);
  });

  it("rejects a video and another user's upload", async () => {
    const { sender, recipient, threadId } = await createThread(server);

    for (const { key } of [await uploadVideo(sender), await uploadPhoto(recipient)]) {
      const reply = await sender.socket.sendMessage({ threadId, mediaKey: key });
      expect(reply).toMatchObject({ code: 'invalid_attachment' });
    }
  });

  it('shows the quoted message in a reply', async () => {
    const { recipient, threadId, message } = await createMessage();

    const reply = await sendDirectMessage(recipient, threadId, 'Hi', { replyToId: message.id });

    expect(reply.replyTo).toMatchObject({ id: message.id, body: 'Hello', sender: 'partner' });
  });

  it('counts an emoji at the length limit as one character', async () => {
    const { sender, threadId } = await createThread(server);
    const body = 'a'.repeat(1999) + FAMILY_EMOJI;

    expect(await sendDirectMessage(sender, threadId, body)).toMatchObject({ body });
  });

  it.each([
    ['2,001 characters', 'a'.repeat(2001), 'text_too_long'],
    ['only white space', ' \n ', 'invalid_input'],
    ['a NUL character', 'a\0b', 'invalid_input'],
  ])('rejects %s', async (_description, body, code) => {
    const { sender, threadId } = await createThread(server);

    expect(await sender.socket.sendMessage({ threadId, body })).toMatchObject({ code });
  });

  it('limits a burst to 30 messages', async () => {
    const { sender, threadId } = await createThread(server);

    const replies = await Promise.all(
      Array.from({ length: 31 }, () => sender.socket.sendMessage({ threadId, body: 'Hello' })),
    );

    expect(replies.filter((reply) => reply.type === 'message.error')).toMatchObject([
      { code: 'rate_limited' },
    ]);
  });
});

describe('a reaction', () => {
  it('reaches the partner', async () => {
    const { sender, recipient, path } = await createMessage();

    await recipient.put(`${path}/reaction`, { emoji: FAMILY_EMOJI });

    expect((await sender.socket.waitForEvent('dm.updated')).message).toMatchObject({
      reactions: { me: null, partner: FAMILY_EMOJI },
    });
  });

  it('is kept for each member when both react at once', async () => {
    const { sender, recipient, threadId, path } = await createMessage();

    await Promise.all([
      sender.put(`${path}/reaction`, { emoji: '❤️' }),
      recipient.put(`${path}/reaction`, { emoji: '👍' }),
    ]);

    expect((await getHistory(sender, threadId)).items).toMatchObject([
      { reactions: { me: '❤️', partner: '👍' } },
    ]);
  });

  it('is removed by null', async () => {
    const { recipient, path } = await createMessage();
    await recipient.put(`${path}/reaction`, { emoji: '👍' });

    const { body } = await recipient.put(`${path}/reaction`, { emoji: null });

    expect(body).toMatchObject({ reactions: { me: null, partner: null } });
  });

  it.each(['', 'ok', '1', '👍👍'])('rejects "%s"', async (emoji) => {
    const { recipient, path } = await createMessage();

    expect((await recipient.put(`${path}/reaction`, { emoji })).status).toBe(422);
  });

  it('is refused on an unsent message', async () => {
    const { sender, recipient, path } = await createMessage();
    await sender.delete(path);

    expect((await recipient.put(`${path}/reaction`, { emoji: '👍' })).status).toBe(404);
  });
});

describe('unsending', () => {
  const ERASED_FIELDS = {
    isUnsent: true,
    body: null,
    media: null,
    reactions: { me: null, partner: null },
  };

  it('erases the text, attachment and reactions for both', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const { key } = await uploadPhoto(sender);
    const { id } = await sendDirectMessage(sender, threadId, 'Look', { mediaKey: key });
    await recipient.put(`/threads/${threadId}/messages/${id}/reaction`, { emoji: '👍' });

    const { body } = await sender.delete(`/threads/${threadId}/messages/${id}`);

    expect(body).toMatchObject(ERASED_FIELDS);
    expect((await getHistory(recipient, threadId)).items).toMatchObject([ERASED_FIELDS]);
  });

  it('updates the replies that quote the message', async () => {
    const { sender, recipient, threadId, message, path } = await createMessage();
    const reply = await sendDirectMessage(recipient, threadId, 'Hi', { replyToId: message.id });

    await sender.delete(path);

    const event = await recipient.socket.waitForEvent(
      'dm.updated',
      (candidate) => candidate.message.id === reply.id,
    );
    expect(event.message).toMatchObject({ body: 'Hi', replyTo: { isUnsent: true, body: null } });
  });

  it('lowers the unread count once, however often it is repeated', async () => {
    const { sender, recipient, threadId, path } = await createMessage();
    await sendDirectMessage(sender, threadId, 'Second');

    await Promise.all([sender.delete(path), sender.delete(path)]);

    await recipient.socket.waitForEvent('thread.updated');
    expect(await getThread(recipient, threadId)).toMatchObject({ unreadCount: 1 });
  });

  it("is refused for the partner's message", async () => {
    const { recipient, path } = await createMessage();

    expect((await recipient.delete(path)).body.code).toBe('forbidden');
  });

  it('is matched by a removal, which also works in a read-only thread', async () => {
    const { sender, recipient, threadId, message } = await createMessage();
    await recipient.post(`/users/${sender.id}/block`);

    await server.context.db
      .transaction()
      .execute((transaction) => eraseMessageContent(transaction, message.id));

    expect((await getHistory(recipient, threadId)).items).toMatchObject([ERASED_FIELDS]);
  });
});
