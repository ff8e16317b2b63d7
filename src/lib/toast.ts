import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/theme/tokens';
import { describeError } from './errors';

export function toast(message: string, tone: Tone = 'success'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'success' ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function toastError(error: unknown, fallback: string): void {
  toast(describeError(error, fallback), 'danger');
}
