import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.cetele.teacher';

const config: ExpoConfig = {
  name: 'Çetele',
  slug: 'cetele',
  version,
  platforms: ['android', 'ios'],
  scheme: ['cetele', APPLICATION_ID],
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [['expo-router', { sitemap: false }], 'expo-sqlite', 'expo-font', 'expo-localization'],
};

export default config;
