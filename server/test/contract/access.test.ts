import { expect, it } from 'vitest';
import type { ApiClient } from '../../dev/api-client.js';
import { createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';
import { CALLERS, createExpectations, type Caller } from './expectations.js';
import { operations } from './operations.js';
import { createResources, createSuspendedMember } from './resources.js';

const server = await setUpTestServer();
const expectations = createExpectations(await createResources(server));

const callerFactories: Record<Caller, () => Promise<ApiClient>> = {
  visitor: () => Promise.resolve(server.visitor),
  suspended: () => createSuspendedMember(server),
  outsider: () => createMember(server),
  moderator: () => createMember(server, { role: 'moderator' }),
};

it('states an expectation for exactly the operations of openapi.json', () => {
  expect(Object.keys(expectations).sort()).toEqual(operations.map(({ name }) => name).sort());
});

it.each(operations)('answers each kind of caller of $name as stated', async ({ name, method }) => {
  const { path = '', body, statuses: expectedStatuses } = expectations[name] ?? {};
  const statuses: Record<string, number> = {};
  for (const caller of CALLERS) {
    const client = await callerFactories[caller]();
    statuses[caller] = (await client.request(method, path, body)).status;
  }
  expect(statuses).toEqual(expectedStatuses);
});
