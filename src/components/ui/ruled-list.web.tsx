/**
 * In a browser the list grows as its end comes into sight. FlashList reuses its rows there, which
 * leaves them out of order for the Tab key and for screen readers.
 */
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ListCell, ListFooter, ListHeader, revealedIndex, type RuledListProps } from './list-parts';

const ROW_HEIGHT = 64;
/** How far below the screen rows are drawn. */
const MARGIN = 120;
/** How many rows follow the one in focus, so that Tab always has somewhere to go. */
const ROWS_AHEAD = 30;

const elementOf = (view: unknown): HTMLElement => view as HTMLElement;

export function RuledList<Item>(props: RuledListProps<Item>): ReactNode {
  const { data, keyExtractor, renderRow, header, footer, empty, cardsAcross, onEndReached } = props;
  const scroller = useRef<ScrollView>(null);
  const rows = useRef<View>(null);
  const focused = useRef<{ row: Element; index: number }>(undefined);
  const reportedLength = useRef(0);
  const [reached, setReached] = useState(0);
  const revealed = revealedIndex(props);
  const shown = Math.max(reached, revealed + 1);

  function grow(): void {
    const frame = elementOf(scroller.current)?.getBoundingClientRect();
    // A screen under another has no size.
    if (!frame?.height) return;
    const room = frame.bottom + MARGIN - elementOf(rows.current).getBoundingClientRect().bottom;
    if (shown < data.length) {
      if (room > 0) setReached(shown + Math.ceil(room / ROW_HEIGHT) * (cardsAcross ?? 1));
    } else if (room > -frame.height / 2 && onEndReached && reportedLength.current !== data.length) {
      reportedLength.current = data.length;
      onEndReached();
    }
  }
  useLayoutEffect(grow);

  function noteFocus(index: number): void {
    focused.current = { row: elementOf(rows.current).children[index]!, index };
    if (document.activeElement?.matches(':focus-visible') && shown < index + ROWS_AHEAD / 2) {
      setReached(index + ROWS_AHEAD);
    }
  }

  // The row that takes a deleted one's place takes its focus too.
  useLayoutEffect(() => {
    const last = focused.current;
    if (!last || last.row.isConnected) return;
    focused.current = undefined;
    if (document.activeElement !== document.body) return;
    const list = elementOf(rows.current);
    const heir = list.children[last.index] ?? list.lastElementChild ?? list;
    elementOf(heir.querySelector('[tabindex="0"]') ?? heir).focus();
  }, [data]);

  useEffect(() => {
    elementOf(rows.current).children[revealed]?.scrollIntoView({ block: 'nearest' });
  }, [revealed]);

  return (
    <ScrollView
      ref={scroller}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={grow}
      onLayout={grow}
      onContentSizeChange={grow}>
      <ListHeader>{header}</ListHeader>
      <View ref={rows} tabIndex={-1} className="flex-row flex-wrap">
        {data.slice(0, shown).map((item, index) => (
          <View
            key={keyExtractor(item)}
            tabIndex={-1}
            onFocus={() => noteFocus(index)}
            className={cardsAcross === 2 ? 'w-1/2' : 'w-full'}>
            <ListCell {...{ index, cardsAcross }} bare={props.bare}>
              {renderRow(item)}
            </ListCell>
          </View>
        ))}
      </View>
      {!data.length && empty}
      <ListFooter>{footer}</ListFooter>
    </ScrollView>
  );
}
