/** Keeps fields, footers and dialogs clear of a phone's keyboard. */
import { type ComponentType, type ReactNode, useState } from 'react';
import type { ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

/** Shows the hint or error under the field too. */
const BELOW_FIELD = 56;

/** Goes around the app. */
export const KeyboardRoot: ComponentType<{ children: ReactNode }> = KeyboardProvider;

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

/** A view whose content shrinks to the room above the keyboard. */
export function AboveKeyboard(view: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...view} />;
}

export interface FieldScrollProps {
  /** Stands under what scrolls, and rides on the keyboard. */
  footer: ReactNode;
  /** How far above the window's edge the footer rests. */
  restsAt: number;
  children: ReactNode;
}

/** Scrolls, and follows the caret of the field in focus. */
export function FieldScroll({ footer, restsAt, children }: FieldScrollProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + BELOW_FIELD}
        keyboardShouldPersistTaps="handled">
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        testID="screen-footer"
        offset={{ opened: restsAt }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {footer}
      </KeyboardStickyView>
    </>
  );
}
