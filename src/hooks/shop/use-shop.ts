/** The shop's three lists, each with its offline copy, and the signed-in member's points. */
import { useAccount } from '@/hooks/use-account';
import { type Pages, usePages } from '@/hooks/use-remote';
import { useToday } from '@/hooks/use-today';
import type { Page } from '@/lib/api/common';
import type { PointsHistory } from '@/lib/api/points';
import type { Redemption, ShopItem } from '@/lib/api/shop';
import { koreanDay } from '@/lib/dates/day';
import {
  usePointsInfiniteQuery,
  useRedemptionsInfiniteQuery,
  useShopItemsInfiniteQuery,
} from '@/stores/api/shop';

export interface Purse {
  balance: number;
  /** Unknown until the server has been heard from today. */
  earnedToday: number | undefined;
  /** Where vouchers are sent. */
  email: string;
}

interface Shop {
  items: Pages<Page<ShopItem>>;
  redemptions: Pages<Page<Redemption>>;
  points: Pages<PointsHistory>;
  /** Absent when signed out. */
  purse: Purse | undefined;
}

export function useShop(): Shop {
  const me = useAccount() ?? undefined;
  const today = useToday();
  const own = { skip: !me };
  const items = usePages(useShopItemsInfiniteQuery(), 'shop');
  const redemptions = usePages(useRedemptionsInfiniteQuery(undefined, own), 'redemptions');
  const points = usePages(usePointsInfiniteQuery(undefined, own), 'points');

  const heardToday = koreanDay(new Date(points.fetchedAt ?? 0)) === today;
  const purse = me && {
    balance: points.data?.balance ?? me.points,
    earnedToday: heardToday ? points.data?.earnedToday : undefined,
    email: me.email,
  };
  return { items, redemptions, points, purse };
}
