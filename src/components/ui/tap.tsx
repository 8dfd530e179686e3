import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { usePress } from './use-press';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

interface TapProps extends PressableProps {
  /** Two quick taps are both meant, as on Back. */
  repeats?: boolean;
}

/** Any area that can be pressed. It is a button unless given another role, and shows the press. */
export function Tap({
  className = '',
  role = 'button',
  onPress,
  repeats,
  ...rest
}: TapProps): ReactNode {
  const { press } = usePress(onPress, { repeats });
  // In a browser, Pressable answers the space bar only for buttons.
  const spaceBar = Platform.OS === 'web' &&
    TOGGLES.includes(role) && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ') return;
        event.preventDefault();
        (event.currentTarget as HTMLElement).click();
      },
    };
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      onPress={press}
      {...spaceBar}
      {...rest}
    />
  );
}
