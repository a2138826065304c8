import { useQuery } from '@tanstack/react-query';
import { getThreadLookupOptions, getThreadOptions } from '../../../services/api/threads';
import type { Schemas } from '../../../services/api/types';
import type { InboxParamList } from '../routes';

/** Whom the screen is a conversation with. `thread` is null until the first message. */
export type ThreadSubject = Schemas['ThreadLookup'];

/** Resolves either form of the route's parameters, in the shape that `QueryState` takes. */
export function useThreadSubject(params: InboxParamList['Thread']) {
  const userId = 'userId' in params ? params.userId : undefined;
  const lookupQuery = useQuery({
    ...getThreadLookupOptions(userId ?? ''),
    enabled: params.threadId === undefined,
  });
  const threadId = params.threadId ?? lookupQuery.data?.thread?.id;
  const threadQuery = useQuery({
    ...getThreadOptions(threadId ?? ''),
    enabled: threadId !== undefined,
  });

  const thread = threadQuery.data;
  const { error, refetch } = threadId === undefined ? lookupQuery : threadQuery;
  const data: ThreadSubject | undefined = thread
    ? { thread, partner: thread.partner, myHandle: thread.myHandle, canMessage: true }
    : lookupQuery.data;
  return { data, error, refetch };
}
