import { useEffect, useEffectEvent, useState } from 'react';

const STEP_COUNT = 5;
const STEP_INTERVAL_MS = 80;

/** Returns a value that reaches targetCount in STEP_COUNT renders, starting delayMs after each change. */
export function useAnimatedCount(targetCount: number, delayMs: number): number {
  const [count, setCount] = useState(targetCount);
  const getCount = useEffectEvent(() => count);

  useEffect(() => {
    const startCount = getCount();
    if (startCount === targetCount) return;
    const timeoutIds = Array.from({ length: STEP_COUNT }, (_, stepIndex) => {
      const progress = (stepIndex + 1) / STEP_COUNT;
      const nextCount = Math.round(startCount + (targetCount - startCount) * progress);
      return setTimeout(() => setCount(nextCount), delayMs + stepIndex * STEP_INTERVAL_MS);
    });
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [targetCount, delayMs]);

  return count;
}
