import { useEffect, useEffectEvent, useState } from 'react';

/** Returns a function that runs `action` once `isEnabled` has held for a further `delayMs`. */
export function useDelayedAction(
  action: (() => void) | undefined,
  { delayMs, isEnabled }: { delayMs: number; isEnabled: boolean },
): () => void {
  const [isPending, setIsPending] = useState(false);
  const runAction = useEffectEvent(() => {
    setIsPending(false);
    action?.();
  });

  useEffect(() => {
    if (!isPending || !isEnabled) return;
    const timer = setTimeout(runAction, delayMs);
    return () => clearTimeout(timer);
  }, [isPending, isEnabled, delayMs]);

  return () => setIsPending(true);
}
