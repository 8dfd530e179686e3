/** The tab screens, with a bar at the bottom unless side navigation has taken its place. */
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { TABS } from '@/constants/route-table';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

import { sceneLayout } from './scene';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useWords(commonWords);
  return (
    <View className="bg-page" style={{ paddingBottom: insets.bottom }}>
      <Divider bold />
      <View role="tablist" aria-label={t('mainMenu')} className="flex-row">
        {TABS.map(({ name, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const tone = active ? 'accent' : 'faint';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 min-w-12 grow items-center justify-center gap-0.5 py-1">
              <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
              <Txt kind="tiny" tone={tone} className="min-w-12 text-center">
                {t(`tab.${name}`)}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const desktop = useIsDesktop();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={sceneLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !desktop && <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
