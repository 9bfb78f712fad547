import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { openDeviceState, type DeviceState } from '../utils/storage/deviceState';
import { useRequiredContext } from './useRequiredContext';

const DeviceStateContext = createContext<DeviceState | undefined>(undefined);

export function DeviceStateProvider({ children }: PropsWithChildren) {
  const [deviceState, setDeviceState] = useState<DeviceState>();
  useEffect(() => {
    void openDeviceState(AsyncStorage).then(setDeviceState);
  }, []);
  return deviceState && <DeviceStateContext value={deviceState}>{children}</DeviceStateContext>;
}

export function useDeviceState(): DeviceState {
  return useRequiredContext(DeviceStateContext);
}
