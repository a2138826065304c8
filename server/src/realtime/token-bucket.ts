import type { Clock } from '../clock.js';

/** An in-memory limit for each key: bursts of `capacity`, then `refillPerSecond`. */
export function createTokenBuckets(clock: Clock, capacity: number, refillPerSecond: number) {
  const buckets = new Map<string, { tokenCount: number; updateTimeMs: number }>();

  function refillBucket(key: string) {
    const nowMs = clock.now().getTime();
    const bucket = buckets.get(key) ?? { tokenCount: capacity, updateTimeMs: nowMs };
    const elapsedSeconds = Math.max(0, nowMs - bucket.updateTimeMs) / 1000;
    bucket.tokenCount = Math.min(capacity, bucket.tokenCount + elapsedSeconds * refillPerSecond);
    bucket.updateTimeMs = nowMs;
    buckets.set(key, bucket);
    return bucket;
  }

  return {
    takeToken(key: string): boolean {
      const bucket = refillBucket(key);
      if (bucket.tokenCount < 1) return false;
      bucket.tokenCount -= 1;
      return true;
    },
    /** Frees the buckets that are full, which behave the same as new ones. */
    deleteFullBuckets(): void {
      for (const key of buckets.keys()) {
        if (refillBucket(key).tokenCount === capacity) buckets.delete(key);
      }
    },
  };
}
