export const motion = {
  pressScale: 0.96,
  pressDurationMs: 100,
  messageDurationMs: 200,
  screenDurationMs: 250,
  staggerMs: 40,
  riseDistance: 12,
} as const;
