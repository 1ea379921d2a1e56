import { createContext, use, type ReactNode } from 'react';
import { device } from '@/platform/device';

const DeviceContext = createContext(device);

type DeviceProviderProps = { children: ReactNode };

export function DeviceProvider({ children }: DeviceProviderProps) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice() {
  return use(DeviceContext);
}
