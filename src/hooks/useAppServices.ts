import { createContext, useContext } from 'react';

import type { AppServices } from '../createAppServices';
import type { DeviceServices } from '../device/types';
import type { ApiClient } from '../lib/apiClient';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}

export function useApiClient(): ApiClient {
  return useAppServices().apiClient;
}

export function useDevice(): DeviceServices {
  return useAppServices().device;
}
