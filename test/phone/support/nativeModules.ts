// Mocks for the native modules that jest-expo does not cover. No module of the app is mocked.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import './nativeSqlite';

// Android's picker dialogs. `open` resolves when the dialog closes.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn(async () => true) };

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn(async () => {}) }));
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
jest.mock('expo-camera', () => {
  const getPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  return {
    CameraView: require('react-native').View,
    Camera: { getCameraPermissionsAsync: getPermission, requestCameraPermissionsAsync: getPermission },
  };
});
jest.mock('expo-crypto', () => require('../../support/nodeCrypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `cetele://${path}`,
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
