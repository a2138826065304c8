import { queryOptions } from '@tanstack/react-query';
import { type CursorListData, type CursorListSource, updateListItems } from '../query/cursorList';
import { queryClient } from '../query/queryClient';
import { request } from './client';
import type { Schemas } from './types';

// Other moderators change these at any time, so each visit refetches.
const staleTime = 0;

export const reportQueueSource: CursorListSource<Schemas['QueuedReport']> = {
  queryKey: ['moderation', 'queue'],
  fetchPage: (cursor, signal) =>
    request('get', '/moderation/reports', { query: { cursor }, signal }),
  staleTime,
};

export const suspensionListSource: CursorListSource<Schemas['SuspendedUser']> = {
  queryKey: ['moderation', 'suspensions'],
  fetchPage: (cursor, signal) =>
    request('get', '/moderation/suspensions', { query: { cursor }, signal }),
  staleTime,
};

export function getReportOptions(id: string) {
  return queryOptions({
    queryKey: ['moderation', 'report', id],
    queryFn: ({ signal }) => request('get', '/moderation/reports/{id}', { params: { id }, signal }),
    staleTime,
  });
}

/** Refetches after a failure too, which can mean that another moderator acted first. */
function refreshQueries(): void {
  void queryClient.invalidateQueries();
}

export async function resolveReport(id: string, action: Schemas['ReportAction']): Promise<void> {
  try {
    await request('post', '/moderation/reports/{id}/resolution', {
      params: { id },
      body: { action },
    });
    queryClient.setQueryData<CursorListData<Schemas['QueuedReport']>>(
      reportQueueSource.queryKey,
      (data) => updateListItems(data, (reports) => reports.filter((report) => report.id !== id)),
    );
  } finally {
    refreshQueries();
  }
}

export function liftSuspension(userId: string): Promise<void> {
  return request('delete', '/moderation/suspensions/{id}', { params: { id: userId } }).finally(
    refreshQueries,
  );
}
