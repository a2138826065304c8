import { format } from 'date-fns';
import { REPORT_REASONS, type ReportReason } from '../../components/safety/reportReasons';
import type { IconName, PastelName } from '../../design-system';
import { LIMITS } from '../../services/api/limits.generated';
import type { Schemas } from '../../services/api/types';
import { formatClockTime } from '../../utils/time';

type ReportAction = Schemas['ReportAction'];
type TargetType = Schemas['ReportTargetType'];

export const TARGET_LABELS: Record<TargetType, string> = {
  user: 'Profile',
  post: 'Post',
  message: 'Message',
  session: 'Anonymous chat',
};

interface ActionText {
  label: string;
  confirmLabel: string;
  outcome: string;
  icon: IconName;
  pastel: PastelName;
}

export const ACTION_TEXTS: Record<ReportAction, ActionText> = {
  dismiss: {
    label: 'Dismiss report',
    confirmLabel: 'Dismiss report',
    outcome: 'Dismissed',
    icon: 'check',
    pastel: 'green',
  },
  removeContent: {
    label: 'Remove content',
    confirmLabel: 'Remove',
    outcome: 'Content removed',
    icon: 'trash-2',
    pastel: 'yellow',
  },
  suspendTemporarily: {
    label: `Suspend for ${LIMITS.suspensionDays} days`,
    confirmLabel: 'Suspend',
    outcome: `Suspended for ${LIMITS.suspensionDays} days`,
    icon: 'clock',
    pastel: 'orange',
  },
  suspendPermanently: {
    label: 'Suspend permanently',
    confirmLabel: 'Suspend',
    outcome: 'Suspended permanently',
    icon: 'slash',
    pastel: 'pink',
  },
};

export function describeActionEffect(action: ReportAction, report: Schemas['ReportDetail']) {
  const { targetType, reportedPerson } = report;
  const hasContent = targetType === 'post' || targetType === 'message';
  const removal = hasContent ? `The ${targetType} is removed for everyone.` : '';
  const lockout = `${reportedPerson.name} is locked out right away and sees the reason.`;
  switch (action) {
    case 'dismiss':
      return `The report closes and nothing changes for ${reportedPerson.name}.`;
    case 'removeContent':
      return `${removal || 'The profile’s photo and bio are removed.'} This can’t be undone.`;
    case 'suspendTemporarily':
      return `${lockout} The suspension ends by itself. ${removal}`.trim();
    case 'suspendPermanently':
      return `${lockout} Only a moderator can lift it. ${removal}`.trim();
  }
}

export function describeOutcome({ state, action }: Schemas['ReportSummary']): string {
  if (state === 'open') return 'Open';
  // A report has no action of its own when another one led to the removal of its content.
  return ACTION_TEXTS[action ?? 'removeContent'].outcome;
}

/** A suspension carries the reason of the report that led to it. */
export function getSuspensionReason(reason: string): ReportReason {
  return reason in REPORT_REASONS ? (reason as ReportReason) : 'other';
}

export function formatSuspensionEnd(endsAt: string): string {
  return `${format(endsAt, 'd MMM yyyy')}, ${formatClockTime(endsAt)}`;
}
