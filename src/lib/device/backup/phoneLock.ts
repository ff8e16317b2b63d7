import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { PhoneLock } from './types';

export const phoneLock: PhoneLock = {
  // Unlike isEnrolledAsync, this counts a passcode without biometrics.
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  verify: async (reason) => (await authenticateAsync({ promptMessage: reason })).success,
};
