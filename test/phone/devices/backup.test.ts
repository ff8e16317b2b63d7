import { mkdir } from '@dr.pogodin/react-native-fs';
import Constants from 'expo-constants';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { isOnErrand } from '@/lib/device/backup/errands';
import { googleSetup } from '@/lib/device/backup/google';
import { keepDatabaseOutOfICloud } from '@/lib/device/backup/iCloud';
import { phoneBackup } from '@/lib/device/backup/phone';
import { askConsent } from '@/lib/drive/consent';
import config from '../../../app.config';
import { redirectSystemPath } from '../../../app/+native-intent';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn(async () => {}) }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {},
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
  digestStringAsync: async (kind, text, { encoding }) =>
    require('node:crypto').createHash(kind).update(text).digest(encoding),
}));

const SCOPE = 'https://www.googleapis.com/auth/drive.file';

beforeEach(() => {
  Constants.expoConfig = { ...config, extra: { googleClientIds: { android: 'android-id', ios: 'ios-id' } } };
});

test('a build without client ids has no Drive', () => {
  Constants.expoConfig = { ...config, extra: { googleClientIds: { android: '', ios: '' } } };
  expect(googleSetup()).toBeNull();
});

describe('sign-in', () => {
  const answerWith = (answer) =>
    openAuthSessionAsync.mockImplementation(async (url, redirect) => {
      expect(isOnErrand()).toBe(true);
      return {
        type: 'success',
        url: `${redirect}?${new URLSearchParams({ state: new URL(url).searchParams.get('state'), ...answer })}`,
      };
    });

  test("asks for drive.file alone, with PKCE and this platform's client", async () => {
    answerWith({ code: '4/abc' });
    const { code, verifier } = await askConsent(googleSetup(), SCOPE);
    const [address, query] = openAuthSessionAsync.mock.lastCall[0].split('?');
    expect([address, code]).toEqual(['https://accounts.google.com/o/oauth2/v2/auth', '4/abc']);
    expect(Object.fromEntries(new URLSearchParams(query))).toEqual({
      client_id: `${Platform.OS}-id`,
      redirect_uri: 'app.cetele.teacher:/oauthredirect',
      response_type: 'code',
      scope: SCOPE,
      state: expect.any(String),
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    expect((await askConsent(googleSetup(), SCOPE)).verifier).not.toBe(verifier);
  });

  test.each([{ error: 'access_denied' }, { code: 'x', state: 'another' }])(
    'is refused by %j',
    async (answer) => {
      answerWith(answer);
      await expect(askConsent(googleSetup(), SCOPE)).rejects.toMatchObject({ problem: 'refused' });
    },
  );

  test.each(['cancel', 'dismiss', 'locked'])('ends quietly on %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await askConsent(googleSetup(), SCOPE)).toBeNull();
  });

  test('returns through a registered scheme, and its link reaches no route', () => {
    const { redirectUri } = googleSetup();
    expect(config.scheme).toContain(redirectUri.split(':')[0]);
    expect(redirectSystemPath({ path: `${redirectUri}?code=1` })).toBeNull();
    expect(redirectSystemPath({ path: 'cetele://settings/backup' })).toBe('cetele://settings/backup');
  });
});

test('secrets are kept for this device only', async () => {
  await phoneBackup.secrets.set('key', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'this device',
  });
  expect(await phoneBackup.secrets.get('key')).toBe('token');
  await phoneBackup.secrets.remove('key');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key');
});

test("a passcode alone counts as the phone's lock, and may stand in for biometrics", async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(0).mockResolvedValueOnce(1);
  expect([await phoneBackup.phoneLock.isSet(), await phoneBackup.phoneLock.isSet()]).toEqual([false, true]);
  authenticateAsync
    .mockResolvedValueOnce({ success: false, error: 'user_cancel' })
    .mockResolvedValueOnce({ success: true });
  expect([await phoneBackup.phoneLock.verify('Why'), await phoneBackup.phoneLock.verify('Why')]).toEqual([
    false,
    true,
  ]);
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Why' });
});

test("the database's folder is kept out of iCloud", async () => {
  await keepDatabaseOutOfICloud();
  expect(mkdir.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['/Documents/SQLite', { NSURLIsExcludedFromBackupKey: true }]] : [],
  );
});
