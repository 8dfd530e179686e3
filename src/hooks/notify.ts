/** Short messages that pass over any screen. */
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function notify(text: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: text,
    props: { action },
    visibilityTime: action ? 8000 : 3000,
  });
}

export function notifyError(text: string, action?: ToastAction): void {
  Toast.show({ type: 'error', text1: text, props: { action }, visibilityTime: 8000 });
}
