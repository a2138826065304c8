import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../../design-system';
import { getErrorText } from '../../services/api/errorMessages';
import { LIMITS } from '../../services/api/limits.generated';
import { createReport } from '../../services/api/safety';
import type { Schemas } from '../../services/api/types';
import { countCharacters } from '../../utils/text';
import type { ReportReason } from './reportReasons';
import { getTargetId, type SafetyTarget } from './safetyTarget';

export function useReportForm(target: SafetyTarget, onSent: (didBlock: boolean) => void) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const [block, setBlock] = useState(false);
  const noteCounter = { count: countCharacters(note), limit: LIMITS.reportNoteMaxLength };

  const sending = useMutation({
    mutationFn: (report: Schemas['ReportInput']) =>
      createReport(report, target.type === 'session' ? null : target.person.id),
    onSuccess: () => {
      const summary = block ? 'Reported and blocked.' : 'Report sent.';
      showToast({ tone: 'success', message: `${summary} Thank you for telling us.` });
      onSent(block);
    },
  });

  function submit(): void {
    if (!reason) return;
    sending.mutate({ targetType: target.type, targetId: getTargetId(target), reason, note, block });
  }

  return {
    reason,
    setReason,
    note,
    setNote,
    noteCounter,
    isNoteTooLong: noteCounter.count > noteCounter.limit,
    block,
    toggleBlock: () => setBlock(!block),
    submit,
    isSending: sending.isPending,
    errorMessage: sending.error && getErrorText(sending.error),
  };
}
