import { queryOptions } from '@tanstack/react-query';
import { replayConcurrentEvents } from '../match/replayConcurrentEvents';
import { applySessionEvent, mergeSession } from '../match/sessionState';
import type { CursorListSource } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import { realtimeClient } from '../realtime/realtimeClient';
import { anchorServerClock } from '../realtime/serverClock';
import { request } from './client';
import type { Schemas } from './types';

type Session = Schemas['Session'];

export const SESSION_QUERY_KEY = ['session'] as const;

/** Never persisted: an anonymous transcript exists only in memory. */
export function getSessionOptions(id: string) {
  return queryOptions({
    queryKey: [...SESSION_QUERY_KEY, id],
    // Without the abort signal, a fetch that reports the end still clears the transcript after
    // its screen has closed.
    queryFn: () => mergeWithCache(request('get', '/sessions/{id}', { params: { id } })),
  });
}

export const recentSessionsSource: CursorListSource<Schemas['RecentSession']> = {
  queryKey: ['recentSessions'],
  fetchPage: (cursor, signal) => request('get', '/sessions', { query: { cursor }, signal }),
  staleTime: 0,
};

async function mergeWithCache(response: Promise<Session>): Promise<Session> {
  const fetched = await replayConcurrentEvents(response, applySessionEvent);
  // A connected socket keeps the clock anchored with less latency than a response has.
  if (realtimeClient.getStatus() !== 'connected') anchorServerClock(fetched.serverTime);
  const cached = queryClient.getQueryData<Session>([...SESSION_QUERY_KEY, fetched.id]);
  return cached ? mergeSession(cached, fetched) : fetched;
}

export function refreshSession(id: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getSessionOptions(id).queryKey });
}

/** A command can fail because the session has moved on, so a failure also refetches it. */
async function storeCommandResult(id: string, response: Promise<Session>): Promise<void> {
  try {
    queryClient.setQueryData(getSessionOptions(id).queryKey, await mergeWithCache(response));
  } catch (error) {
    void refreshSession(id);
    throw error;
  }
}

export function startSession(id: string): Promise<void> {
  return storeCommandResult(id, request('post', '/sessions/{id}/start', { params: { id } }));
}

export function answerIcebreaker(id: string, icebreakerId: string, answer: boolean): Promise<void> {
  const body = { icebreakerId, answer };
  return storeCommandResult(
    id,
    request('post', '/sessions/{id}/answers', { params: { id }, body }),
  );
}

export function voteOnReveal(id: string, reveal: boolean): Promise<void> {
  const body = { reveal };
  return storeCommandResult(id, request('post', '/sessions/{id}/reveal', { params: { id }, body }));
}

export function leaveSession(id: string): Promise<void> {
  return storeCommandResult(id, request('post', '/sessions/{id}/leave', { params: { id } }));
}

export function setSessionMuted(id: string, isMuted: boolean): Promise<void> {
  const body = { isMuted };
  return storeCommandResult(id, request('put', '/sessions/{id}/mute', { params: { id }, body }));
}
