import { useContext, useSyncExternalStore } from 'react';
import type { Settings } from '@/lib/settings';
import { type Services, ServicesContext } from '@/providers/services';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}
