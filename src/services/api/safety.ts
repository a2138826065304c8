import { clearAuthSession } from '../auth/authSession';
import type { CursorListSource } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import { request } from './client';
import { removeCachedPerson } from './people';
import { removeCachedPostsByAuthor } from './posts';
import type { Schemas } from './types';

export const blockListSource: CursorListSource<Schemas['Block']> = {
  queryKey: ['blocks'],
  fetchPage: (cursor, signal) => request('get', '/me/blocks', { query: { cursor }, signal }),
};

export const muteListSource: CursorListSource<Schemas['Mute']> = {
  queryKey: ['mutes'],
  fetchPage: (cursor, signal) => request('get', '/me/mutes', { query: { cursor }, signal }),
};

/** A block or mute can change any list, and only the server knows who is behind an alias. */
function refreshVisibility(): void {
  void queryClient.invalidateQueries();
}

export async function blockUser(id: string): Promise<void> {
  await request('post', '/users/{id}/block', { params: { id } });
  removeCachedPerson(id);
  refreshVisibility();
}

export async function blockSessionPartner(sessionId: string): Promise<void> {
  await request('post', '/sessions/{id}/block', { params: { id: sessionId } });
  refreshVisibility();
}

export async function deleteBlock(blockId: string): Promise<void> {
  await request('delete', '/me/blocks/{id}', { params: { id: blockId } });
  refreshVisibility();
}

export async function setUserMuted(id: string, isMuted: boolean): Promise<void> {
  await request(isMuted ? 'put' : 'delete', '/users/{id}/mute', { params: { id } });
  if (isMuted) removeCachedPostsByAuthor(id);
  refreshVisibility();
}

/** `reportedUserId` is null for a session partner, whom only the server can identify. */
export async function createReport(
  body: Schemas['ReportInput'],
  reportedUserId: string | null,
): Promise<void> {
  await request('post', '/reports', { body });
  if (!body.block) return;
  if (reportedUserId !== null) removeCachedPerson(reportedUserId);
  refreshVisibility();
}

/** Deletes the account on the server, then signs out and erases its data from the phone. */
export async function deleteAccount(): Promise<void> {
  await request('delete', '/me');
  clearAuthSession();
}
