import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { GoogleSetup } from './types';

export function googleSetup(): GoogleSetup | null {
  const config = Constants.expoConfig;
  const clientId: unknown = config?.extra?.googleClientIds?.[Platform.OS];
  if (typeof clientId !== 'string' || !clientId) return null;
  const applicationId = Platform.OS === 'ios' ? config?.ios?.bundleIdentifier : config?.android?.package;
  return {
    clientId,
    redirectUri: `${applicationId}:/oauthredirect`,
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://www.googleapis.com',
  };
}
