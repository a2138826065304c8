import { matchQuery, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { updateMatchStatus } from '../api/matching';
import { refreshSession, SESSION_QUERY_KEY, getSessionOptions } from '../api/sessions';
import type { Schemas, ServerEvent } from '../api/types';
import { hasSequenceGap } from '../messages/mergeMessages';
import { outbox } from '../outbox/outbox';
import { queryClient } from '../query/queryClient';
import { realtimeClient } from '../realtime/realtimeClient';
import { applyMatchEvent, removeLiveSession } from './matchStatus';
import { sessionDrafts } from './sessionDrafts';
import { applySessionEvent, getEventSessionId, isFinalState } from './sessionState';

/** Keeps the cached match status and sessions current until the result is called. */
export function syncMatchState(): () => void {
  const subscriptions = [
    realtimeClient.subscribeToAll((event) => {
      updateCachedSession(event);
      updateMatchStatus((status) => applyMatchEvent(status, event));
    }),
    queryClient.getQueryCache().subscribe(releaseFinalSession),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function updateCachedSession(event: ServerEvent): void {
  const sessionId = getEventSessionId(event);
  if (sessionId === undefined) return;
  const { queryKey } = getSessionOptions(sessionId);
  const cached = queryClient.getQueryData(queryKey);
  const session = cached && applySessionEvent(cached, event);
  if (!session || session === cached) return;

  queryClient.setQueryData(queryKey, session);
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  if (!isFetching && hasMissedEvents(session)) void refreshSession(sessionId);
}

function hasMissedEvents({ state, endsAt, messages }: Schemas['Session']): boolean {
  if (isFinalState(state)) return false;
  const [firstMessage] = messages;
  const hasMissedStart = endsAt === null && (state !== 'card' || firstMessage !== undefined);
  return hasMissedStart || (firstMessage?.sequence ?? 1) > 1 || hasSequenceGap(messages);
}

/** An event, a fetch and a command can each report the end, so it is observed on the cache. */
function releaseFinalSession({ type, query }: QueryCacheNotifyEvent): void {
  if (type !== 'updated' || !matchQuery({ queryKey: SESSION_QUERY_KEY }, query)) return;
  const session = query.state.data as Schemas['Session'] | undefined;
  if (!session || !isFinalState(session.state)) return;
  sessionDrafts.delete(session.id);
  outbox.discardConversation({ sessionId: session.id });
  updateMatchStatus((status) => removeLiveSession(status, session.id));
}
