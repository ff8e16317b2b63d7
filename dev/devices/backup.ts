import type { BackupDevices } from '@/lib/device/backup/types';
import { standInSetup } from '../server/services/google/setup';
import { serviceUrl } from '../servicesUrl';

const REDIRECT_PATH = '/oauthredirect';

// The sign-in window ends on this page, and hands its address to the window that opened it.
if (location.pathname === REDIRECT_PATH)
  void import('expo-web-browser').then((browser) => browser.maybeCompleteAuthSession());

export const browserBackup: BackupDevices = {
  google: standInSetup(serviceUrl('google'), location.origin + REDIRECT_PATH),
  secrets: {
    get: async (key) => localStorage.getItem(`secret:${key}`),
    set: async (key, value) => localStorage.setItem(`secret:${key}`, value),
    remove: async (key) => localStorage.removeItem(`secret:${key}`),
  },
  phoneLock: {
    // localStorage.phoneLock = 'none' is a phone without a screen lock.
    isSet: async () => localStorage.getItem('phoneLock') !== 'none',
    verify: async (reason) => window.confirm(reason),
  },
};
