import { expect, it } from 'vitest';
import { createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();

it('creates a thread when both vote Yes', async () => {
  const { threadId } = await createSession(server, 'revealed');
  expect(threadId).not.toBe('');
});
