/** Running the service: a menu of desks, beside the open desk or, on a phone, before it. */
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RequestNotice } from '@/components/online/request-state';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Tag } from '@/components/ui/tag';
import { useQueues, useRefreshDesks } from '@/hooks/operator/use-desks';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { onlineWords } from '@/locales/online';
import { operatorWords } from '@/locales/operator';

import { DealsDesk } from './deals-desk';
import { ItemsDesk } from './items-desk';
import { OperatorsOnly } from './operators-only';
import { OrdersDesk } from './orders-desk';
import { ReportsDesk } from './reports-desk';
import { SuspendedDesk } from './suspended-desk';

const DESKS = [
  { name: 'orders', icon: 'receipt', Desk: OrdersDesk },
  { name: 'reports', icon: 'flag', Desk: ReportsDesk },
  { name: 'items', icon: 'gift', Desk: ItemsDesk },
  { name: 'deals', icon: 'pricetag', Desk: DealsDesk },
  { name: 'suspended', icon: 'ban', Desk: SuspendedDesk },
] as const;
type DeskName = (typeof DESKS)[number]['name'];

function Menu({ open, onOpen }: { open?: DeskName; onOpen: (desk: DeskName) => void }): ReactNode {
  const t = useWords(operatorWords);
  const queues = useQueues();

  function waitingAt(name: DeskName): ReactNode {
    const queue = queues[name];
    if (!queue?.items.length) return undefined;
    const number = `${queue.items.length}${queue.nextCursor ? '+' : ''}`;
    return <Tag tone="leave" label={t('waiting', { number })} />;
  }

  return (
    <Card ruled>
      {DESKS.map(({ name, icon }) => (
        <View key={name} className={name === open ? 'bg-sunk' : 'bg-card'}>
          <Row
            icon={name === open ? icon : `${icon}-outline`}
            title={t(name)}
            detail={t(`${name}.detail`)}
            trailing={waitingAt(name)}
            onPress={() => onOpen(name)}
          />
        </View>
      ))}
    </Card>
  );
}

function Desks(): ReactNode {
  const t = useWords(operatorWords);
  const refresh = useWords(onlineWords)('refresh');
  const refreshDesks = useRefreshDesks();
  const desktop = useIsDesktop();
  const asked = useLocalSearchParams<{ desk?: string }>().desk;
  const open = DESKS.find(({ name }) => name === asked) ?? (desktop ? DESKS[0] : undefined);

  if (!open) {
    return (
      <Screen title={t('title')}>
        <RequestNotice />
        <Menu onOpen={(desk) => router.push(`/operator?desk=${desk}`)} />
      </Screen>
    );
  }
  return (
    <Screen
      wide
      scroll={false}
      title={desktop ? `${t('title')} · ${t(open.name)}` : t(open.name)}
      actions={<IconButton icon="refresh-outline" label={refresh} onPress={refreshDesks} />}>
      <View className="flex-1 flex-row gap-8">
        {desktop && (
          <ScrollView className="w-80 grow-0">
            <Menu open={open.name} onOpen={(desk) => router.setParams({ desk })} />
          </ScrollView>
        )}
        <View className="flex-1 gap-3">
          <open.Desk />
        </View>
      </View>
    </Screen>
  );
}

export function OperatorScreen(): ReactNode {
  return (
    <OperatorsOnly>
      <Desks />
    </OperatorsOnly>
  );
}
