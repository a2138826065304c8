import type { MatchStatus } from '../../src/modules/matching/schemas.js';
import { uploadPhoto } from '../support/media.js';
import { createMember, type TestMember } from '../support/members.js';
import { createPost } from '../support/posts.js';
import { createUserReport, suspendMember } from '../support/safety.js';
import { arrangeSession, fetchSession } from '../support/sessions.js';
import type { TestServer } from '../support/test-server.js';
import { createThread, sendDirectMessage, type Page } from '../support/threads.js';

export type Resources = Awaited<ReturnType<typeof createResources>>;

async function getFirstItemId(member: TestMember, path: string): Promise<string> {
  return (await member.get<Page<{ id: string }>>(path)).body.items[0]?.id ?? '';
}

export async function createSuspendedMember(server: TestServer): Promise<TestMember> {
  const member = await createMember(server);
  await suspendMember(server, member);
  return member;
}

/** One resource of every kind, all of which belong to `owner`. */
export async function createResources(server: TestServer) {
  const { sender: owner, recipient: partner, threadId } = await createThread(server);
  const message = await sendDirectMessage(owner, threadId, 'Hello');
  const { sessionId } = await arrangeSession<TestMember>(
    server,
    'active',
    owner,
    await createMember(server),
  );
  const [icebreaker] = (await fetchSession(owner, sessionId)).messages;
  const { matchRequest } = (await owner.get<MatchStatus>('/match-status')).body;
  const reportedMember = await createMember(server);
  await owner.post(`/users/${reportedMember.id}/block`);

  return {
    owner,
    partnerId: partner.id,
    threadId,
    messageId: message.id,
    sessionId,
    icebreakerId: icebreaker?.kind === 'icebreaker' ? icebreaker.icebreakerId : '',
    matchRequestId: matchRequest?.id ?? '',
    postId: (await createPost(owner)).id,
    photo: await uploadPhoto(owner),
    blockId: await getFirstItemId(owner, '/me/blocks'),
    reportId: await createUserReport(server, reportedMember),
    suspendedUserId: (await createSuspendedMember(server)).id,
  };
}
