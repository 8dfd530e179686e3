import { type Pages, usePages } from '@/hooks/use-remote';
import { useToday } from '@/hooks/use-today';
import type { Page } from '@/lib/api/common';
import { daysLeftOf, type Deal } from '@/lib/api/deals';
import { useDealsInfiniteQuery } from '@/stores/api/shop';

/** The deals that still run. One that has ended since it was fetched is left out, offline too. */
export function useDeals(): Pages<Page<Deal>> {
  const today = useToday();
  const deals = usePages(useDealsInfiniteQuery(), 'deals');
  const pages = deals.pages.map((page) => ({
    ...page,
    items: page.items.filter((deal) => daysLeftOf(deal, today) >= 0),
  }));
  return { ...deals, pages };
}
