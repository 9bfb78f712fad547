import type { Period } from '@troyline/domain/trend';
import { useStore } from 'zustand';
import { useDeviceState } from '../context/deviceState';

/** The period of every change on Home and the watchlist. It is remembered. */
export function usePeriod() {
  const { periodStore } = useDeviceState();
  return [useStore(periodStore), (period: Period) => periodStore.setState(period, true)] as const;
}
