const { availableParallelism } = require('node:os');

// Local days differ from UTC days here for three hours every night.
process.env.TZ = 'Europe/Istanbul';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const setupFilesAfterEnv = ['<rootDir>/test/support/setup.ts'];

const ASYNC_STORAGE = '@react-native-async-storage/async-storage';

// Name prefixes of the packages that ship Flow, TypeScript or ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus/',
  'gifted-charts-core',
  'standard-navigation',
];

// The largest of them that need no Babel plugin.
const ESBUILD_PACKAGES = [
  'expo-router',
  'gifted-charts-core',
  'react-native-(gesture-handler|gifted-charts|reanimated|screens|svg)',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  // Tests that are the same on both platforms, such as the counts, also run only from android/.
  testPathIgnorePatterns: [`<rootDir>/test/phone/${platform === 'android' ? 'ios' : 'android'}/`],
  transform: {
    [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.+\\.(js|tsx?)$`]: [
      '<rootDir>/test/support/esbuildTransformer.js',
      { platform },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    ...moduleNameMapper,
    [`^${ASYNC_STORAGE}$`]: `${ASYNC_STORAGE}/jest/async-storage-mock`,
  },
  setupFilesAfterEnv,
});

module.exports = {
  // The first test of a file also compiles the modules that it loads lazily.
  testTimeout: 120_000,
  // Jest's default leaves one core free, which is a single worker on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@exodus/|expo/virtual/)'],
      moduleNameMapper: { ...moduleNameMapper, '^expo-crypto$': '<rootDir>/test/support/nodeCrypto.ts' },
      setupFilesAfterEnv,
    },
    phone('ios'),
    phone('android'),
  ],
};
