/** The reward shop. A phone shows one list at a time; at desktop width the shelf has its own pane. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { Choices } from '@/components/ui/choices';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { usePickedItem } from '@/hooks/shop/use-picked-item';
import { useShop } from '@/hooks/shop/use-shop';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { shopWords } from '@/locales/shop';

import { BalanceCard } from './balance-card';
import { RedeemDialog } from './redeem-dialog';
import { ItemRow, PointsRow, RedemptionRow } from './shop-rows';

const LISTS = ['items', 'redemptions', 'points'] as const;
type ListName = (typeof LISTS)[number];

export function ShopScreen(): ReactNode {
  const t = useWords(shopWords);
  const desktop = useIsDesktop();
  const { items, redemptions, points, purse } = useShop();
  const [wanted, setWanted] = useState<ListName>('items');
  const { chosen, pick, close } = usePickedItem(items);

  const offered = desktop ? LISTS.slice(1) : LISTS;
  const shown = offered.includes(wanted) ? wanted : 'redemptions';

  const header = (
    <>
      <BalanceCard purse={purse} />
      {purse && (
        <Choices
          tabs
          fill
          label={t('views')}
          options={offered.map((value) => ({ value, label: t(value) }))}
          value={shown}
          onChange={setWanted}
        />
      )}
    </>
  );
  const empty = (name: ListName, icon: IconName): ReactNode => (
    <Empty icon={icon} title={t(`${name}.empty`)} message={t(`${name}.hint`)} />
  );
  // One kind of element for all three, so that the tabs keep the focus when the list changes.
  const lists: Record<ListName, ReactNode> = {
    items: (
      <PagedList
        list={items}
        header={!desktop && header}
        empty={empty('items', 'gift-outline')}
        renderRow={(item) => (
          <ItemRow item={item} balance={purse?.balance} onPress={() => pick(item)} />
        )}
      />
    ),
    redemptions: (
      <PagedList
        list={redemptions}
        header={header}
        empty={empty('redemptions', 'receipt-outline')}
        renderRow={(redemption) => <RedemptionRow redemption={redemption} />}
      />
    ),
    points: (
      <PagedList
        list={points}
        header={header}
        empty={empty('points', 'create-outline')}
        renderRow={(entry) => <PointsRow {...entry} />}
      />
    ),
  };

  return (
    <Screen wide scroll={false} title={t('title')}>
      <View className="flex-1 flex-row gap-8">
        <View className="flex-1">{purse ? lists[shown] : desktop ? header : lists.items}</View>
        {desktop && <View className="flex-1">{lists.items}</View>}
      </View>
      {chosen && purse && (
        <RedeemDialog
          item={chosen}
          purse={purse}
          onClose={close}
          onSeeStatus={() => {
            close();
            setWanted('redemptions');
          }}
        />
      )}
    </Screen>
  );
}
