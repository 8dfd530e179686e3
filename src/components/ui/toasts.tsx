/** Draws what `notify` says. */
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { dismiss, type Message, showWaiting, watchMessages } from '@/hooks/notify';

import { useFooterRoom } from './footer-room';
import { useKeyboardHeight } from './keyboard';
import { Tap } from './tap';
import { Txt } from './txt';

const ABOVE_TAB_BAR = 76;
const ABOVE_FOOTER = 8;

function Slip({ message }: { message: Message }): ReactNode {
  const { text, error, action } = message;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" className={`flex-row items-center ${error ? 'bg-danger' : 'bg-text'}`}>
      <Txt tone="card" className="flex-1 px-4 py-3">
        {text}
      </Txt>
      {action && (
        <Tap
          className="min-h-11 justify-center px-4"
          onPress={() => {
            dismiss(message);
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

const CONFIG = {
  success: ({ isVisible, props }: ToastConfigParams<{ messages: Message[] }>): ReactNode =>
    isVisible && (
      <View className="w-11/12 max-w-md gap-1">
        {props.messages.map((message) => (
          <Slip key={message.id} message={message} />
        ))}
      </View>
    ),
};

function ToastStack(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useEffect(showWaiting, []);
  // The library keeps clear of the keyboard on iOS only.
  const keyboard = useKeyboardHeight();
  const clearance = Math.max(useFooterRoom() + ABOVE_FOOTER, ABOVE_TAB_BAR);
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottom + keyboard + clearance}
    />
  );
}

/** Nothing is loaded or drawn until the first message. */
export function Toasts(): ReactNode {
  const [needed, setNeeded] = useState(false);
  useEffect(() => watchMessages(() => setNeeded(true)), []);
  return needed && <ToastStack />;
}
