import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { SECOND_MS } from '../../core/limits';

const SHORT_DURATION_MS = 2.5 * SECOND_MS;
const LONG_DURATION_MS = 6 * SECOND_MS;

function showToast(message: string, options: ToastShowParams): void {
  Toast.show({ text1: message, visibilityTime: LONG_DURATION_MS, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast(message, { type: 'success', visibilityTime: SHORT_DURATION_MS });
}

export function showErrorToast(message: string): void {
  showToast(message, { type: 'error' });
}

export function showInfoToast(
  message: string,
  { detail, onPress }: { detail?: string; onPress?: () => void } = {},
): void {
  showToast(message, { type: 'info', text2: detail, onPress });
}
