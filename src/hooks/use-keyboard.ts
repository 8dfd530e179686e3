/** What each system leaves to the app when its keyboard opens. */
import { type RefObject, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  Platform,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** Shows the hint or error under the field too. */
const BELOW_FIELD = 48;

/** Android draws the app edge to edge, so its keyboard covers the window instead of shrinking it. */
export function useAndroidKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listeners = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/** Props for a scroll view that shrinks above the keyboard, where iOS would not follow the field. */
export function useFieldInView(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    ref,
    innerViewRef: content,
    onScroll({ nativeEvent }) {
      scrolled.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + BELOW_FIELD - layout.height;
          if (y > scrolled.current) ref.current?.scrollTo({ y });
        }
      );
    },
  };
}
