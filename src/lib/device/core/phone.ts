import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { keepDatabaseOutOfICloud } from '@/lib/device/backup/iCloud';
import { AndroidDatePicker, IosDatePicker } from './datePickers';
import { openSqlite } from './sqlite';
import type { CoreDevices } from './types';

function playHapticTick(): void {
  // View.performHapticFeedback, unlike the vibrator, needs no VIBRATE permission.
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  // Haptic feedback is optional, so a rejection is ignored.
  feedback.catch(() => {});
}

export const phoneCore: CoreDevices = {
  openSql: () => keepDatabaseOutOfICloud().then(openSqlite),
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  tick: playHapticTick,
};
