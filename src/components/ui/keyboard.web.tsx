/** A browser brings the field into view by itself, so the page does without the library. */
import { type ComponentType, Fragment, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import type { FieldScrollProps } from './keyboard';

export const KeyboardRoot: ComponentType<{ children: ReactNode }> = Fragment;

export const useKeyboardHeight = (): number => 0;

export const AboveKeyboard: ComponentType<ViewProps> = View;

export function FieldScroll({ footer, children }: FieldScrollProps): ReactNode {
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
