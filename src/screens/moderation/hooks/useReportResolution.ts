import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../../components/showErrorToast';
import { showToast } from '../../../design-system';
import { resolveReport } from '../../../services/api/moderation';
import type { Schemas } from '../../../services/api/types';
import { ACTION_TEXTS } from '../moderationText';

type ReportAction = Schemas['ReportAction'];

/** Holds the action that awaits confirmation, and sends it once confirmed. */
export function useReportResolution(reportId: string, onResolved: () => void) {
  const [selectedAction, selectAction] = useState<ReportAction | null>(null);
  const resolving = useMutation({
    mutationFn: (action: ReportAction) => resolveReport(reportId, action),
    onSuccess: (_, action) =>
      showToast({ tone: 'success', message: `${ACTION_TEXTS[action].outcome}.` }),
    onError: showErrorToast,
    onSettled: () => selectAction(null),
  });

  // An effect runs after the queue has rendered without the report, so its row never reappears.
  useEffect(() => {
    if (resolving.isSuccess) onResolved();
  }, [resolving.isSuccess, onResolved]);

  return {
    selectedAction,
    selectAction,
    confirm: resolving.mutate,
    isResolving: resolving.isPending,
  };
}
