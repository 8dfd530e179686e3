import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Any area that can be pressed. It is a button unless given another role, and shows the press. */
export function Tap({ className = '', role = 'button', ...rest }: PressableProps): ReactNode {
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
    <Pressable role={role} className={`active:opacity-60 ${className}`} {...spaceBar} {...rest} />
  );
}
