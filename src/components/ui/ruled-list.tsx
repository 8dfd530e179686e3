/** A ruled card of any length: only the rows in sight are drawn. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

interface RuledListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem' | 'data'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Scrolls away above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

export function RuledList<Item>({
  renderRow,
  header,
  footer,
  empty,
  ...list
}: RuledListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // On by default, which would leave a new first row above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View className="gap-4 pb-4">{header}</View> : null}
      ListFooterComponent={<View className="gap-4 pb-8 pt-4">{footer}</View>}
      ListEmptyComponent={<>{empty}</>}
      renderItem={({ item, index }) => (
        <View className={`bg-rule px-px pb-px ${index === 0 ? 'pt-px' : ''}`}>
          <View className="bg-card">{renderRow(item)}</View>
        </View>
      )}
      {...list}
    />
  );
}
