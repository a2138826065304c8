import type { IconName, PastelName } from '../../design-system';
import type { Schemas } from '../../services/api/types';

export type ReportReason = Schemas['ReportReason'];

export const REPORT_REASONS = {
  harassment: { label: 'Harassment or hate', icon: 'frown', pastel: 'orange' },
  nudity: { label: 'Nudity or sexual content', icon: 'eye-off', pastel: 'purple' },
  minor: { label: 'Someone under 18', icon: 'alert-triangle', pastel: 'pink' },
  spam: { label: 'Spam or a scam', icon: 'inbox', pastel: 'yellow' },
  other: { label: 'Something else', icon: 'flag', pastel: 'blue' },
} satisfies Record<ReportReason, { label: string; icon: IconName; pastel: PastelName }>;
