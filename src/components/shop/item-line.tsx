import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ServerImage } from '@/components/online/server-image';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import type { ShopItem } from '@/lib/api/shop';

/** An item's picture and name, with `children` under the name. */
export function ItemLine({ item, children }: { item: ShopItem; children?: ReactNode }): ReactNode {
  const onOffer = item.active && item.stock > 0;
  return (
    <View className="flex-row items-center gap-3.5">
      <View aria-hidden className={`w-20 ${onOffer ? '' : 'opacity-40'}`}>
        {item.imageUrl ? (
          <ServerImage path={item.imageUrl} ratio={1} label={item.name} />
        ) : (
          <View className="h-20 items-center justify-center bg-sunk">
            <Icon name="gift-outline" size={28} tone="faint" />
          </View>
        )}
      </View>
      <View className="flex-1 gap-1">
        <Txt kind="prose">{item.name}</Txt>
        {children}
      </View>
    </View>
  );
}
