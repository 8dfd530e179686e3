/** The files under app/, for the router. A web release starts with only Home and onboarding. */
import type { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';

import { Loading } from '@/components/ui/states';

import { CrashScreen } from './crash-screen';
import { useLater } from './use-later';

declare const routeFiles: string[];

type Routes = ComponentProps<typeof ExpoRoot>['context'];

function LaterRoute({ file }: { file: string }): ReactNode {
  const { later, failed } = useLater();
  if (!later) return failed ? <CrashScreen /> : <Loading />;
  const { default: Route } = later.routeModule(file) as { default: ComponentType };
  return <Route />;
}

function withLaterRoutes(first: Routes): Routes {
  const load = (file: string): unknown =>
    first.keys().includes(file) ? first(file) : { default: () => <LaterRoute file={file} /> };
  // `npm run build` lists them, since a context that named them would also bundle them.
  const keys = (): string[] => routeFiles;
  return Object.assign(load, first, { keys });
}

export const routes: Routes =
  process.env.EXPO_OS === 'web' && process.env.NODE_ENV === 'production'
    ? withLaterRoutes(
        require.context('../../../app', true, /(_layout|\(tabs\)\/index|onboarding)\.tsx$/)
      )
    : require.context('../../../app', true, /\.tsx$/);
