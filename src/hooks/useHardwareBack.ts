import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** Calls `onBack` for Android's back button. It returns true to consume the press. */
export function useHardwareBack(onBack: () => boolean): void {
  const handleBack = useStableCallback(onBack);
  useEffect(() => {
    if (process.env.EXPO_OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [handleBack]);
}
