// Local days differ from UTC days here for three hours every night.
process.env.TZ = 'Europe/Istanbul';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const setupFilesAfterEnv = ['<rootDir>/test/support/setup.ts'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  moduleNameMapper,
  setupFilesAfterEnv,
});

module.exports = {
  testTimeout: 60_000,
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
