import { LIMITS } from '../api/limits.generated';

/** Room noise. Metering runs from -160 dBFS to 0, and speech stays in the top of that range. */
const SILENCE_DECIBELS = -50;

export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  const loudness = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
  return Math.round(loudness * LIMITS.waveformMaxLevel);
}

/** Stretches or shrinks `levels` to `count` values, each the mean of the levels that it covers. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    const sum = levels.slice(start, end).reduce((total, level) => total + level, 0);
    return Math.round(sum / (end - start));
  });
}
