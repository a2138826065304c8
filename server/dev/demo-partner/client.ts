import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { WebSocket } from 'ws';
import type { MatchRequest, MatchStatus } from '../../src/modules/matching/schemas.js';
import type { Message } from '../../src/modules/messages/schemas.js';
import type { Session } from '../../src/modules/sessions/schemas.js';
import type { ClientFrame, ServerEvent } from '../../src/realtime/protocol.js';
import { createApiClient } from '../api-client.js';
import { SESSION_GREETING, SESSION_REPLIES, THREAD_GREETING, THREAD_REPLIES } from './script.js';

/** A search that has found no one by then is cancelled: its lone searcher has left. */
const SEARCH_TIMEOUT_MS = 4000;

export interface DemoClientOptions {
  baseUrl: string;
  typingDurationMs: number;
  onError: (error: unknown) => void;
}

type ConversationFields = { sessionId: string } | { threadId: string };

/** Plays one member through the public API and socket, until a session ends without a reveal. */
export function connectDemoClient(token: string, options: DemoClientOptions) {
  const { baseUrl, typingDurationMs, onError } = options;
  const api = createApiClient(baseUrl, token);
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`);
  const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
  let replyCount = 0;
  let lastRepliedSequence = 0;

  /** The server stores one message for each `clientMessageId`, so repeating a call is harmless. */
  async function sendText(conversation: ConversationFields, clientMessageId: string, body: string) {
    send({ type: 'typing', ...conversation });
    await delay(typingDurationMs);
    send({ type: 'message.send', clientMessageId, body, ...conversation });
  }

  function sendReply(conversation: ConversationFields, { sequence }: Message, lines: string[]) {
    return sendText(conversation, `reply-${sequence}`, lines[replyCount++ % lines.length] ?? '');
  }

  async function replyInChat({ id: sessionId, messages }: Session): Promise<void> {
    const texts = messages.filter((message) => message.kind === 'text');
    if (!texts.some(({ sender }) => sender === 'me')) {
      await sendText({ sessionId }, 'greeting', SESSION_GREETING);
    }
    for (const message of messages) {
      if (message.kind !== 'icebreaker' || message.answers.me !== null) continue;
      const answer = { icebreakerId: message.icebreakerId, answer: randomInt(2) === 1 };
      await api.post(`/sessions/${sessionId}/answers`, answer);
    }
    const latest = texts.findLast(({ sender }) => sender === 'partner');
    if (!latest || latest.sequence <= lastRepliedSequence) return;
    lastRepliedSequence = latest.sequence;
    await sendReply({ sessionId }, latest, SESSION_REPLIES);
  }

  /** Acts on the fetched state instead of the event, which stays correct when the clock jumps. */
  async function handleSessionState(sessionId: string): Promise<void> {
    const { body: session } = await api.get<Session>(`/sessions/${sessionId}`);
    if (session.state === 'card') await api.post(`/sessions/${sessionId}/start`);
    if (session.state === 'active') await replyInChat(session);
    if (session.state === 'revealPending') {
      await api.post(`/sessions/${sessionId}/reveal`, { reveal: true });
    }
    if (session.state === 'ended') socket.close();
  }

  async function handleEvent(event: ServerEvent): Promise<void> {
    if (event.type === 'ready') {
      const { liveSessionId } = (await api.get<MatchStatus>('/match-status')).body;
      if (liveSessionId) await handleSessionState(liveSessionId);
    } else if (event.type === 'session.revealed') {
      await sendText({ threadId: event.threadId }, 'greeting', THREAD_GREETING);
    } else if (event.type === 'dm.message') {
      const { threadId, message } = event;
      if (message.kind !== 'text' || message.sender === 'me') return;
      await api.post(`/threads/${threadId}/read`, { sequence: message.sequence });
      await sendReply({ threadId }, message, THREAD_REPLIES);
    } else if (event.type !== 'message.ack' && 'sessionId' in event && event.sessionId) {
      await handleSessionState(event.sessionId);
    }
  }

  async function cancelUnmatchedSearch(requestId: string): Promise<void> {
    if (socket.readyState !== WebSocket.OPEN) return;
    const { body } = await api.delete<MatchRequest>(`/match-requests/${requestId}`);
    if (body.state !== 'matched') socket.close();
  }

  let taskQueue = Promise.resolve();
  function enqueueTask(task: () => Promise<void>): void {
    taskQueue = taskQueue.then(task).catch(onError);
  }
  socket.on('error', onError);
  socket.on('open', () => send({ type: 'auth', token }));
  socket.on('message', (data: Buffer) => {
    enqueueTask(() => handleEvent(JSON.parse(data.toString()) as ServerEvent));
  });

  return {
    async startSearch(): Promise<void> {
      const { body } = await api.post<MatchRequest>('/match-requests');
      setTimeout(
        () => enqueueTask(() => cancelUnmatchedSearch(body.id)),
        SEARCH_TIMEOUT_MS,
      ).unref();
    },
  };
}
