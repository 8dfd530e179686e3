import type { ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

/** Scrolls above a footer, and leaves the keyboard to the system. */
export function PlainScroll({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer}
    </>
  );
}
