/** A ruled card of any length: only the rows in sight are drawn. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface RuledListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem' | 'data'> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Scrolls away above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Sets the items apart as cards of their own, so many to a line. */
  cardsAcross?: 1 | 2;
  ref?: Ref<FlashListRef<Item>>;
}

const GUTTERS = { 1: [''], 2: ['mr-2', 'ml-2'] };

/**
 * A browser reports a row's size a moment late, to the handler that the row had then. FlashList
 * throws if that handler's index has gone from the list meanwhile, so the present one is called.
 */
function Cell({ onLayout, ...view }: ViewProps): ReactNode {
  const present = useRef(onLayout);
  useLayoutEffect(() => void (present.current = onLayout), [onLayout]);
  return <View {...view} onLayout={(event) => present.current?.(event)} />;
}

export function RuledList<Item>({
  renderRow,
  header,
  footer,
  empty,
  cardsAcross,
  ...list
}: RuledListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // On by default, which would leave a new first row above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header ? <View className="gap-4 pb-4">{header}</View> : null}
      ListFooterComponent={<View className="gap-4 pb-8 pt-4">{footer}</View>}
      ListEmptyComponent={<>{empty}</>}
      numColumns={cardsAcross}
      renderItem={({ item, index }) =>
        cardsAcross ? (
          <View
            className={`mb-4 grow border border-rule bg-card ${GUTTERS[cardsAcross][index % cardsAcross]}`}>
            {renderRow(item)}
          </View>
        ) : (
          <View className={`bg-rule px-px pb-px ${index === 0 ? 'pt-px' : ''}`}>
            <View className="bg-card">{renderRow(item)}</View>
          </View>
        )
      }
      {...list}
    />
  );
}
