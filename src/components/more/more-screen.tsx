/** The way to everything that is not a tab. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MessengerRow } from '@/components/messenger/messenger-row';
import { Card, Section } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { useWords } from '@/hooks/use-words';
import { moreWords } from '@/locales/more';

const ICONS = {
  leave: 'ticket-outline',
  pay: 'wallet-outline',
  reminders: 'notifications-outline',
  cheers: 'heart-outline',
  map: 'map-outline',
  family: 'link-outline',
  widgets: 'apps-outline',
  customise: 'color-palette-outline',
  games: 'game-controller-outline',
  shop: 'gift-outline',
  deals: 'pricetag-outline',
  account: 'person-outline',
  backup: 'archive-outline',
  settings: 'settings-outline',
  about: 'information-circle-outline',
  operator: 'key-outline',
} satisfies Record<string, IconName>;

function Place({ name }: { name: keyof typeof ICONS }): ReactNode {
  const t = useWords(moreWords);
  return (
    <Row
      icon={ICONS[name]}
      title={t(name)}
      detail={t(`${name}.detail`)}
      onPress={() => router.push(`/${name}`)}
    />
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card ruled>{children}</Card>
    </Section>
  );
}

export function MoreScreen(): ReactNode {
  const t = useWords(moreWords);
  const me = useAccount();
  return (
    <Screen tab wide title={t('title')}>
      <Panes>
        <>
          <Group title={t('group.service')}>
            <Place name="leave" />
            <Place name="pay" />
            <Place name="reminders" />
          </Group>
          <Group title={t('group.together')}>
            <Place name="cheers" />
            <MessengerRow />
            <Place name="map" />
            <Place name="family" />
          </Group>
          <Group title={t('group.look')}>
            <Place name="widgets" />
            <Place name="customise" />
          </Group>
        </>
        <>
          <Group title={t('group.fun')}>
            <Place name="games" />
            <Place name="shop" />
            <Place name="deals" />
          </Group>
          <Group title={t('group.app')}>
            <Place name="account" />
            <Place name="backup" />
            <Place name="settings" />
            <Place name="about" />
            {me?.operator && <Place name="operator" />}
          </Group>
        </>
      </Panes>
    </Screen>
  );
}
