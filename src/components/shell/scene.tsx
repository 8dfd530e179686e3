/** In a browser, screens out of view stay in the page. Only the one in view may take the keyboard. */
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const FILL = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 0,
} as const;

let anySceneLeft = false;

function Scene({ children }: { children: ReactNode }): ReactNode {
  const inView = useIsFocused();
  const scene = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!inView) return;
    const isLost = (): boolean =>
      document.activeElement?.matches('body, [inert], [inert] *') ?? true;
    // Focus goes back to the control that led away, or to the screen's start if that has gone.
    // A page that has just loaded starts at its top, where the menu is.
    for (const place of [lastFocused.current, scene.current]) {
      if (anySceneLeft && isLost()) place?.focus({ preventScroll: true });
    }
    return () => void (anySceneLeft = true);
  }, [inView]);

  return (
    <div
      ref={scene}
      data-scene
      inert={!inView}
      tabIndex={-1}
      style={FILL}
      onFocus={({ target }) => void (lastFocused.current = target)}>
      {children}
    </div>
  );
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === 'web' ? <Scene>{children}</Scene> : children;
}
