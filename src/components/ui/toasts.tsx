/** Draws what `notify` says. */
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/hooks/notify';
import { useAndroidKeyboardHeight } from '@/hooks/use-keyboard';

import { Tap } from './tap';
import { Txt } from './txt';

type SlipProps = ToastConfigParams<{ action?: ToastAction }>;

const ABOVE_TAB_BAR = 76;

function Slip({ type, text1, props: { action }, isVisible, hide }: SlipProps): ReactNode {
  useEffect(() => {
    if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className={`w-11/12 max-w-md flex-row items-center ${type === 'error' ? 'bg-danger' : 'bg-text'}`}>
      <Txt tone="card" className="flex-1 px-4 py-3">
        {text1}
      </Txt>
      {action && (
        <Tap
          className="min-h-11 justify-center px-4"
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Txt kind="strong" tone="card" className="underline">
            {action.label}
          </Txt>
        </Tap>
      )}
    </View>
  );
}

const slip = (props: SlipProps): ReactNode => <Slip {...props} />;
const CONFIG = { success: slip, info: slip, error: slip };

export function Toasts(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library keeps clear of the keyboard on iOS only.
  const keyboard = useAndroidKeyboardHeight();
  return (
    <Toast config={CONFIG} position="bottom" bottomOffset={bottom + keyboard + ABOVE_TAB_BAR} />
  );
}
