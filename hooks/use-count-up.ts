import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { motionMs } from '@/constants/tokens';
import { clamp } from '@/utils/numbers';

/** Counts from 0 to `target` once, on mounting. Under "reduce motion" it starts there. */
export function useCountUp(target: number): number {
  const still = useReducedMotion();
  const [progress, setProgress] = useState(still ? 1 : 0);

  useEffect(() => {
    if (still) return;
    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      startedAt = startedAt ?? now;
      const share = clamp((now - startedAt) / motionMs.fill);
      setProgress(share);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [still]);

  return Math.round(target * progress);
}
