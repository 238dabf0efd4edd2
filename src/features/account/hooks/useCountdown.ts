import { useEffect, useState } from 'react';
import { useServices } from '@hooks/useServices';

/** Goes by the clock, because timers stand still while the user reads their mail. */
export function useCountdown(seconds: number) {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [now, setNow] = useState(startedAt);
  const elapsed = Math.round(Math.abs(now - startedAt) / 1000);
  const isRunning = elapsed < seconds;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(clock.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [clock, isRunning]);

  function restart() {
    setStartedAt(clock.now());
    setNow(clock.now());
  }

  return { secondsLeft: isRunning ? seconds - elapsed : 0, restart };
}
