import { useNavigation } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useHardwareBack } from './useHardwareBack';

/**
 * For a step inside one route. While `onBack` is given, Android's back button calls it, and iOS's swipe is
 * disabled because it would leave the whole route.
 */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isStep = onBack !== undefined;

  useHardwareBack(() => {
    if (!isStep || !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isStep || process.env.EXPO_OS !== 'ios') return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isStep]);
}
