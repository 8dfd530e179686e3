/** What `RuledList` is made of, on a phone and in a browser alike. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface RuledListProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  /** Rows of different types are not reused for one another. */
  getItemType?: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls away above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Sets the items apart as cards of their own, so many to a line. */
  cardsAcross?: 1 | 2;
  /** The rows draw their own cards. */
  bare?: boolean;
  /** The key of a row to scroll to when it arrives. */
  reveal?: string;
  refreshing?: boolean;
  /** A pull down, on a phone. */
  onRefresh?: () => void;
  onEndReached?: () => unknown;
}

const GUTTERS = { 1: [''], 2: ['mr-2', 'ml-2'] };

interface ListCellProps extends Pick<RuledListProps<never>, 'cardsAcross' | 'bare'> {
  index: number;
  children: ReactNode;
}

export function ListCell({ index, cardsAcross, bare, children }: ListCellProps): ReactNode {
  if (bare) return children;
  return cardsAcross ? (
    <View
      className={`mb-4 grow border border-rule bg-card ${GUTTERS[cardsAcross][index % cardsAcross]}`}>
      {children}
    </View>
  ) : (
    <View className={`border-x border-b border-rule bg-card ${index === 0 ? 'border-t' : ''}`}>
      {children}
    </View>
  );
}

export function ListHeader({ children }: { children: ReactNode }): ReactNode {
  return children ? <View className="gap-4 pb-4">{children}</View> : null;
}

export function ListFooter({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-4 pb-8 pt-4">{children}</View>;
}

/** -1 until the row to reveal is in the list. */
export function revealedIndex<Item>({ data, keyExtractor, reveal }: RuledListProps<Item>): number {
  return reveal ? data.findIndex((item) => keyExtractor(item) === reveal) : -1;
}
