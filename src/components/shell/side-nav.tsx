/** The main menu at desktop width, beside every screen. */
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { tabOf, TABS } from '@/constants/route-table';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

export function SideNav(): ReactNode {
  const t = useWords(commonWords);
  const path = usePathname();
  return (
    <View role="navigation" aria-label={t('mainMenu')} className="flex-row bg-card">
      <View className="min-w-52 gap-1 px-3 py-8">
        <Txt kind="title" tone="accent" className="px-3 pb-6 pt-4">
          {t('appName')}
        </Txt>
        {TABS.map(({ name, href, icon }) => {
          const active = tabOf(path) === name;
          const tone = active ? 'accent' : 'faint';
          return (
            <Tap
              key={name}
              aria-current={path === href ? 'page' : active || undefined}
              onPress={() => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href))}
              className={`min-h-11 flex-row items-center gap-3 px-3 ${active ? 'bg-page' : ''}`}>
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
              <Txt kind="strong" tone={tone}>
                {t(`tab.${name}`)}
              </Txt>
            </Tap>
          );
        })}
      </View>
      <View className="w-px bg-rule" />
    </View>
  );
}
