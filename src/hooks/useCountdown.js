import { useEffect, useState } from 'react';

/** Returns the whole seconds until `deadlineMs`, and the same as "m:ss" text. */
export function useCountdown(deadlineMs) {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  const text = `${Math.floor(remainingSeconds / 60)}:${seconds}`;
  return { remainingSeconds, text };
}
