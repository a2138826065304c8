import { useState } from 'react';

/** Blurs until `reveal` is called. The choice is tied to `mediaId`, because lists recycle rows. */
export function useBlur(mediaId: string, startsBlurred = false) {
  const [revealedId, setRevealedId] = useState<string>();
  return {
    isBlurred: startsBlurred && revealedId !== mediaId,
    reveal: () => setRevealedId(mediaId),
  };
}
