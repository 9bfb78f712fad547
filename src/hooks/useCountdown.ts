import { useEffect, useState } from 'react';
import { useServices } from '../context/services';

export function useCountdown() {
  const { clock } = useServices();
  const [countdown, setCountdown] = useState({ endMs: 0, secondsLeft: 0 });

  useEffect(() => {
    if (countdown.secondsLeft === 0) return;
    // Timers pause in the background, so each tick reads the clock.
    const timeout = setTimeout(() => {
      const secondsLeft = Math.ceil((countdown.endMs - clock.now().getTime()) / 1000);
      setCountdown({ ...countdown, secondsLeft: Math.max(0, secondsLeft) });
    }, 1000);
    return () => clearTimeout(timeout);
  }, [countdown, clock]);

  return {
    secondsLeft: countdown.secondsLeft,
    startCountdown: (seconds: number) =>
      setCountdown({ endMs: clock.now().getTime() + seconds * 1000, secondsLeft: seconds }),
  };
}
