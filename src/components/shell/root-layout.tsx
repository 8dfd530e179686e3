/** Decides which screens can be reached: recovery, onboarding, or the app. */
import { Stack, useSitemap } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { UnsavedBanner } from '@/components/storage/unsaved-banner';
import { isOpen } from '@/constants/route-table';
import { useSavedData } from '@/hooks/storage/use-saved-data';
import { useIsDesktop } from '@/hooks/use-look';

import { sceneLayout } from './scene';
import { SideNav } from './side-nav';
import { LaterContext, useFetchLater } from './use-later';

/** The router falls back on the first route that is open, so these stand before the rest. */
const STARTS = ['(tabs)', 'recovery', 'onboarding'];

function useRouteNames(): string[] {
  const names = (useSitemap()?.children ?? [])
    .filter(({ isInternal }) => !isInternal)
    .map(({ contextKey }) => contextKey.replace(/^\.\/|(\/_layout)?\.\w+$/g, ''));
  return [...new Set([...STARTS, ...names])];
}

export function RootLayout(): ReactNode {
  const saved = useSavedData();
  const desktop = useIsDesktop();
  const arrival = useFetchLater();
  const { later } = arrival;
  const names = useRouteNames();
  const drawn = saved === 'soldier' || Boolean(later ?? arrival.failed);

  useEffect(() => {
    if (drawn) hideSplash();
  }, [drawn]);

  return (
    <View className="flex-1 flex-row">
      {desktop && saved === 'soldier' && <SideNav />}
      <View role="main" className="flex-1">
        <LaterContext value={arrival}>
          <Stack screenLayout={sceneLayout} screenOptions={{ headerShown: false }}>
            {names.map((name) => (
              <Stack.Protected key={name} guard={isOpen(name, saved)}>
                <Stack.Screen name={name} />
              </Stack.Protected>
            ))}
          </Stack>
        </LaterContext>
        <UnsavedBanner />
      </View>
      {/* Half-read state must not reach widgets, reminders or a family link. */}
      {later && saved !== 'unreadable' && <later.BackgroundWork />}
    </View>
  );
}
