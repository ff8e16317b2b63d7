import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import english from './src/locales/en/native.json';

const APP_NAME = 'Çetele';
const APPLICATION_ID = 'app.cetele.teacher';
// The theme's navy. Expo compiles only this file, so it cannot import the theme.
const NAVY = '#1e3a8a';

const { NSCameraUsageDescription: cameraPermission, NSFaceIDUsageDescription: faceIDPermission } =
  english.ios;

// Expo's template and some libraries declare these. No feature uses them.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'cetele',
  version,
  platforms: ['android', 'ios'],
  // Google's sign-in returns through the second.
  scheme: ['cetele', APPLICATION_ID],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  locales: { en: './src/locales/en/native.json', tr: './src/locales/tr/native.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The default is the Xcode project's name, which loses the Ç. iOS shows this name in its sign-in prompt.
      CFBundleName: APP_NAME,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['expo-splash-screen', { image: './src/assets/splash.png', imageWidth: 160, backgroundColor: NAVY }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    './plugins/withBundledTextRecognition',
    ['expo-local-authentication', { faceIDPermission }],
    // Its rules also keep the database out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission }],
  ],
  extra: {
    googleClientIds: {
      android: process.env.GOOGLE_ANDROID_CLIENT_ID ?? '',
      ios: process.env.GOOGLE_IOS_CLIENT_ID ?? '',
    },
  },
};

export default config;
