/** Decides which screens can be reached: recovery, onboarding, or the app. */
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { UnsavedBanner } from '@/components/storage/unsaved-banner';
import { useBlockingParts } from '@/hooks/storage/use-unreadable';
import { useIsDesktop } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';

import { SideNav } from './side-nav';
import { useLater } from './use-later';

/** The routes that mean nothing without a soldier. Any other is open from the start. */
const SOLDIER_ROUTES = [
  '(tabs)',
  'profile',
  'soldier-new',
  'explain',
  'pay',
  'event',
  'leave',
  'grant',
  'reminders',
  'call',
  'cycle',
  'widgets',
  'customise',
  'logo',
  'map',
  'family',
  'backup',
];

export function RootLayout(): ReactNode {
  const unreadable = useBlockingParts().length > 0;
  const hasSoldier = useAppSelector((state) => state.soldiers.list.length > 0);
  const desktop = useIsDesktop();
  const { later } = useLater();
  const open = hasSoldier && !unreadable;

  useEffect(hideSplash, []);

  return (
    <View className="flex-1 flex-row">
      {desktop && open && <SideNav />}
      <View role="main" className="flex-1">
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={open}>
            {SOLDIER_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={unreadable}>
            <Stack.Screen name="recovery" />
          </Stack.Protected>
          <Stack.Protected guard={!hasSoldier && !unreadable}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        <UnsavedBanner />
      </View>
      {/* Half-read state must not reach widgets, reminders or a family link. */}
      {later && !unreadable && <later.BackgroundWork />}
    </View>
  );
}
