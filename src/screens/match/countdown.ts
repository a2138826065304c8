import type { ColorName } from '../../design-system';

export const TIME_WARNINGS = {
  early: { remainingSeconds: 120, color: 'warning', message: 'Under two minutes left.' },
  final: { remainingSeconds: 30, color: 'danger', message: 'Last 30 seconds!' },
} as const satisfies Record<
  string,
  { remainingSeconds: number; color: ColorName; message: string }
>;
