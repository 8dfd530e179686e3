import type { ComponentType, ReactNode } from 'react';

import { GestureRoot } from '@/components/ui/gesture-area';
import { Loading } from '@/components/ui/states';

import { CrashScreen } from './crash-screen';
import { type Later, useLater } from './use-later';

/** The route for a screen that `later.ts` exports. */
export function laterScreen(name: keyof Later & `${string}Screen`): ComponentType {
  return function LaterScreen(): ReactNode {
    const { later, failed } = useLater();
    if (!later) return failed ? <CrashScreen /> : <Loading />;
    const Screen = later[name];
    return (
      <GestureRoot>
        <Screen />
      </GestureRoot>
    );
  };
}
