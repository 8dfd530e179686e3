/** Every item, on offer or not. A row opens its form. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { ItemLine } from '@/components/shop/item-line';
import { Button } from '@/components/ui/button';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useAllItems } from '@/hooks/operator/use-items';
import { useWords } from '@/hooks/use-words';
import type { ShopItem } from '@/lib/api/shop';
import { formatPoints } from '@/lib/shop/points';
import { operatorWords } from '@/locales/operator';
import { operatorFormWords } from '@/locales/operator-forms';
import { shopWords } from '@/locales/shop';

function StockRow({ item }: { item: ShopItem }): ReactNode {
  const t = useWords(operatorWords);
  const shop = useWords(shopWords);
  return (
    <Tap onPress={() => router.push(`/operator-item?id=${item.id}`)} className="p-3">
      <ItemLine item={item}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Txt kind="number">{formatPoints(item.costPoints)}</Txt>
          {item.stock > 0 ? (
            <Txt kind="caption">{t('inStock', { number: item.stock })}</Txt>
          ) : (
            <Tag tone="danger" label={shop('soldOut')} />
          )}
          {!item.active && <Tag label={t('offShelf')} />}
        </View>
      </ItemLine>
    </Tap>
  );
}

export function ItemsDesk(): ReactNode {
  const t = useWords(operatorWords);
  const add = useWords(operatorFormWords)('item.new');
  const items = useAllItems();
  return (
    <>
      <Button kind="main" icon="add" label={add} onPress={() => router.push('/operator-item')} />
      <PagedList
        list={items}
        renderRow={(item) => <StockRow item={item} />}
        empty={<Empty icon="gift-outline" title={t('items.empty')} />}
      />
    </>
  );
}
