import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '@/services/api/apiError';

function show(type: 'success' | 'error', text: string, visibilityTime: number) {
  // A tick later, so that a sheet which closes with this action doesn't take the toast with it.
  setTimeout(() => Toast.show({ type, text1: text, visibilityTime }), 50);
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = (text: string) => show('success', text, 3000);

export const toastError = (error: unknown) => show('error', messageOf(error), 6000);
