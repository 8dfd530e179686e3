/** A browser brings the field into view by itself, so the page does without the library. */
import { type ComponentType, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { FieldScrollProps } from './keyboard';
import { PlainScroll } from './plain-scroll';

export const KeyboardRoot: ComponentType<{ children: ReactNode }> = Fragment;

export const useKeyboardHeight = (): number => 0;

export const AboveKeyboard: ComponentType<ViewProps> = View;

export const FieldScroll: ComponentType<FieldScrollProps> = PlainScroll;
