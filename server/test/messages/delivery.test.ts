import { describe, expect, it } from 'vitest';
import { createConnectedMember, flushEvents } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createThread, getHistory, sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer();

describe('sending', () => {
  it('stores a message before it acknowledges it', async () => {
    const { sender, threadId } = await createThread(server);
    const message = await sendDirectMessage(sender, threadId, 'Hello');
    expect((await getHistory(sender, threadId)).items).toEqual([message]);
  });

  it("does not give the partner the sender's clientMessageId", async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await sendDirectMessage(sender, threadId, 'Hello');
    const { message } = await recipient.socket.waitForEvent('dm.message');
    expect(message).toMatchObject({ sender: 'partner', body: 'Hello', clientMessageId: null });
  });

  it("delivers to the sender's other device", async () => {
    const { sender, threadId } = await createThread(server);
    const otherDevice = await connectSocket(server.url, sender.token);
    const message = await sendDirectMessage(sender, threadId, 'Hello');
    expect((await otherDevice.waitForEvent('dm.message')).message).toEqual(message);
  });

  it('delivers a message of the largest size to a partner on another process', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const otherProcess = await server.startProcess();
    const remoteSocket = await connectSocket(otherProcess.url, recipient.token);
    const body = '👍🏽'.repeat(2000);
    await sendDirectMessage(sender, threadId, body);
    expect((await remoteSocket.waitForEvent('dm.message')).message).toMatchObject({ body });
    await otherProcess.stop();
  });

  it('keeps the order of messages that are sent without waiting', async () => {
    const { sender, threadId } = await createThread(server);
    const bodies = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    const messages = await Promise.all(
      bodies.map((body) => sendDirectMessage(sender, threadId, body)),
    );
    expect(messages.map((message) => message.sequence)).toEqual(
      bodies.map((_, index) => index + 1),
    );
  });

  it('commits the valid messages of a batch that also has rejected ones', async () => {
    const { sender, threadId } = await createThread(server);
    const replies = await Promise.all([
      sender.socket.sendMessage({ threadId, body: 'Bad\0' }),
      sender.socket.sendMessage({ threadId, mediaKey: 'unknown' }),
      sender.socket.sendMessage({ threadId, body: 'Good' }),
    ]);
    expect(replies).toMatchObject([
      { code: 'invalid_input' },
      { code: 'invalid_attachment' },
      { message: { sequence: 1 } },
    ]);
  });

  it('refuses a thread id that is given as a session id', async () => {
    const { sender, threadId } = await createThread(server);
    expect(await sender.socket.sendMessage({ sessionId: threadId, body: 'Hello' })).toMatchObject({
      code: 'not_found',
    });
  });
});

describe('retries', () => {
  it('stores one message when two processes receive the same clientMessageId at once', async () => {
    const { sender, threadId } = await createThread(server);
    const otherProcess = await server.startProcess();
    const sockets = [
      sender.socket,
      sender.socket,
      await connectSocket(otherProcess.url, sender.token),
    ];
    const replies = await Promise.all(
      sockets.map((socket) =>
        socket.sendMessage({ threadId, body: 'Hello', clientMessageId: 'first' }),
      ),
    );
    const { items } = await getHistory(sender, threadId);
    expect(items).toHaveLength(1);
    expect(replies).toMatchObject(sockets.map(() => ({ type: 'message.ack', message: items[0] })));
    await otherProcess.stop();
  });

  it('does not deliver a retried message again', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const fields = { threadId, body: 'Hello', clientMessageId: 'first' };
    await sender.socket.sendMessage(fields);
    await sender.socket.sendMessage(fields);
    await flushEvents(server, recipient);
    expect(recipient.socket.listEvents('dm.message')).toHaveLength(1);
  });

  it('lets both users use the same clientMessageId', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await sender.socket.sendMessage({ threadId, body: 'Hello', clientMessageId: '1' });
    await recipient.socket.sendMessage({ threadId, body: 'Hi', clientMessageId: '1' });
    expect((await getHistory(sender, threadId)).items).toHaveLength(2);
  });
});

describe('the rate limit', () => {
  async function countAccepted(
    { sender, threadId }: Awaited<ReturnType<typeof createThread>>,
    sendCount: number,
  ) {
    const replies = await Promise.all(
      Array.from({ length: sendCount }, () => sender.socket.sendMessage({ threadId, body: 'Hi' })),
    );
    return replies.filter((reply) => reply.type === 'message.ack').length;
  }

  it('accepts a burst of 30', async () => {
    expect(await countAccepted(await createThread(server), 35)).toBe(30);
  });

  it('accepts 3 more for each second after a burst', async () => {
    const thread = await createThread(server);
    await countAccepted(thread, 30);
    server.clock.advance(2);
    expect(await countAccepted(thread, 10)).toBe(6);
  });
});

describe('typing', () => {
  it('reaches the partner', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await sendDirectMessage(sender, threadId, 'Hello');
    sender.socket.send({ type: 'typing', threadId });
    expect(await recipient.socket.waitForEvent('typing')).toMatchObject({ threadId });
  });

  it('is not forwarded from an outsider', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await sendDirectMessage(sender, threadId, 'Hello');
    const outsider = await createConnectedMember(server);
    outsider.socket.send({ type: 'typing', threadId });
    await outsider.socket.sendMessage({ threadId, body: 'Hello' });
    await flushEvents(server, recipient);
    await flushEvents(server, sender);
    expect([sender, recipient].flatMap(({ socket }) => socket.listEvents('typing'))).toEqual([]);
  });
});
