import { useEffect, useState } from 'react';

interface Cooldown {
  remainingSeconds: number;
  restartCooldown: () => void;
}

/** Counts down from mount by the clock, so time spent in the mail app counts too. */
export function useCooldown(durationSeconds: number): Cooldown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.round((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCooldown: () => setStartedAt(Date.now()) };
}
