import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

/** Android's automatic backup is switched off in the manifest; iOS needs a flag on the folder. */
export async function keepDatabaseOutOfICloud(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The flag is set at every launch. A full disk may refuse it, which must not keep the records shut.
  await mkdir(defaultDatabaseDirectory, { NSURLIsExcludedFromBackupKey: true }).catch(() => {});
}
