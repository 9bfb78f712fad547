import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../context/services';

/** The phone's time, updated on a timer and on returning to the app. */
export function useNow(intervalMs = 30_000): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, intervalMs]);
  return now;
}
