import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { createContext } from 'react';
import { type Database, openDatabase } from '@/lib/db/database';
import type { Devices } from '@/lib/device/types';
import { activateLanguage } from '@/lib/i18n';
import { openSettings, type Settings, type SettingsStore } from '@/lib/settings';
import { loadFonts } from '@/theme/loadFonts';

/** What is opened once at launch and lasts as long as the app. */
export interface Services {
  devices: Devices;
  database: Database;
  settings: SettingsStore;
  queryClient: QueryClient;
}

export const ServicesContext = createContext<Services | null>(null);

function applyLocale(locale: Settings['locale']): void {
  if (locale !== 'system') activateLanguage(locale);
  else activateLanguage(getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en');
}

async function openAppliedSettings(): Promise<SettingsStore> {
  try {
    const settings = await openSettings(AsyncStorage);
    applyLocale(settings.get().locale);
    settings.subscribe(() => applyLocale(settings.get().locale));
    return settings;
  } catch (error) {
    applyLocale('system');
    throw error;
  }
}

function createQueryClient(): QueryClient {
  // A tap's result is drawn in the same frame, not after a timer.
  notifyManager.setScheduler(queueMicrotask);
  // The data is local: it needs no network, and goes stale only when the app writes.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

export async function openServices(devices: Devices): Promise<Services> {
  const opening = [devices.openSql(), openAppliedSettings()] as const;
  // Any failure is told in the teacher's language, and the system's font serves if ours cannot.
  const fonts = loadFonts().catch(() => {});
  await Promise.allSettled(opening);
  try {
    const [driver, settings] = await Promise.all(opening);
    return { devices, settings, database: await openDatabase(driver), queryClient: createQueryClient() };
  } finally {
    await fonts;
  }
}
