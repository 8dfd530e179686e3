/** A ruled card of any length: only the rows in sight are drawn. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { ListCell, ListFooter, ListHeader, revealedIndex, type RuledListProps } from './list-parts';

export function RuledList<Item>(props: RuledListProps<Item>): ReactNode {
  const { renderRow, header, footer, empty, cardsAcross, bare, reveal: _, ...list } = props;
  const scroller = useRef<FlashListRef<Item>>(null);
  const revealed = revealedIndex(props);

  // A new row has its place in the list only after the next frame.
  useEffect(() => {
    if (revealed < 0) return;
    const frame = requestAnimationFrame(() => {
      const offset = scroller.current?.getLayout(revealed)?.y ?? 0;
      scroller.current?.scrollToOffset({ offset, animated: true, skipFirstItemOffset: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [revealed]);

  return (
    <FlashList
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // On by default, which would leave a new first row above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      ListFooterComponent={<ListFooter>{footer}</ListFooter>}
      ListEmptyComponent={<>{empty}</>}
      numColumns={cardsAcross}
      renderItem={({ item, index }) => (
        <ListCell {...{ index, cardsAcross, bare }}>{renderRow(item)}</ListCell>
      )}
      {...list}
    />
  );
}
