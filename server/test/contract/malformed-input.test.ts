import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createExpectations } from './expectations.js';
import { operations } from './operations.js';
import { createResources } from './resources.js';

const server = await setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1000' } });
const resources = await createResources(server);
const expectations = createExpectations(resources);
const moderator = await createMember(server, { role: 'moderator' });

const SEED = 15;
const RANDOM_VALUE_COUNT = 8;

const toCursor = (text: string) => Buffer.from(text).toString('base64url');

const boundaryValues = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '<b>', '../..', 'a'.repeat(5000)],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}, [null], ['\0']],
  '00000000-0000-0000-0000-000000000000',
  toCursor(`0000-01-01T00:00:00.000Z ${resources.threadId}`),
  toCursor(`9999-12-31T23:59:59.999Z ${resources.threadId}`),
];

const malformedValue = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 }));

/** Checks `predicate` on every boundary value and then on seeded random ones. */
function assertForMalformedValues(predicate: (value: unknown) => Promise<void>) {
  const examples = boundaryValues.map((value): [unknown] => [value]);
  return fc.assert(fc.asyncProperty<[unknown]>(malformedValue, predicate), {
    seed: SEED,
    examples,
    numRuns: examples.length + RANDOM_VALUE_COUNT,
  });
}

function encodeValue(value: unknown): string {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
}

type CreateRequest = (value: unknown) => { path: string; body?: unknown };

/** One way to corrupt the valid request for each of its ids, query parameters and body fields. */
function listCorruptions({
  name,
  method,
  queryNames,
}: (typeof operations)[number]): CreateRequest[] {
  const { path = '', body } = expectations[name] ?? {};
  const setQuery = (queryName: string, value: unknown) => {
    const url = new URL(path, server.url);
    url.searchParams.delete(queryName);
    return `${url.pathname}${url.search || '?'}&${queryName}=${encodeValue(value)}`;
  };
  const ids = path.match(/[\w-]{20,}(?=\/|$)/g) ?? [];
  return [
    ...ids.map((id): CreateRequest => (value) => ({
      path: path.replace(id, `x${encodeValue(value)}`),
      body,
    })),
    ...queryNames.map((queryName): CreateRequest => (value) => ({
      path: setQuery(queryName, value),
      body,
    })),
    ...Object.keys(body ?? {}).map((field): CreateRequest => (value) => ({
      path,
      body: { ...body, [field]: value },
    })),
    (value) => (method === 'GET' ? { path: setQuery('unknown', value) } : { path, body: value }),
  ];
}

/** The owner where a route needs their resources, and a disposable user where it ends access. */
async function createCaller(name: string) {
  if (name.includes('/moderation/')) return moderator;
  if (name === 'DELETE /me') return createMember(server);
  return createApiClient(server.url, await issueToken(server.context, resources.owner.id));
}

// Socket frames come first, while the session and the thread still accept messages.
it.each([
  { type: 'message.send', clientMessageId: 'id', sessionId: resources.sessionId, body: 'Hi' },
  {
    type: 'message.send',
    clientMessageId: 'id',
    threadId: resources.threadId,
    body: 'Hi',
    mediaKey: null,
    replyToId: null,
  },
  { type: 'typing', sessionId: resources.sessionId, threadId: resources.threadId },
  { type: 'auth', token: 'token' },
  { type: 'ping' },
])('answers or closes the socket for a malformed $type frame', async (validFrame) => {
  let frameCount = 0;
  for (const field of Object.keys(validFrame)) {
    await assertForMalformedValues(async (value) => {
      const socket = await connectSocket(server.url, resources.owner.token);
      socket.webSocket.send(
        JSON.stringify({ ...validFrame, clientMessageId: `id-${frameCount++}`, [field]: value }),
      );
      // This message joins the same batch, so its failure would expose one caused by the frame.
      const reply = await Promise.race([
        socket
          .sendMessage({ threadId: resources.threadId, body: 'Still there?' })
          .catch(() => undefined),
        socket.closeCode,
      ]);
      await socket.close();
      expect(typeof reply === 'number' ? reply : reply?.type).toBeOneOf([1008, 'message.ack']);
      expect(socket.listEvents('message.error').map((event) => event.code)).not.toContain(
        'service_unavailable',
      );
    });
  }
});

it.each(operations)(
  'never answers malformed input to $name with a server error',
  async (operation) => {
    const caller = await createCaller(operation.name);
    for (const createRequest of listCorruptions(operation)) {
      await assertForMalformedValues(async (value) => {
        const { path, body } = createRequest(value);
        expect((await caller.request(operation.method, path, body)).status).toBeLessThan(500);
      });
    }
  },
);
