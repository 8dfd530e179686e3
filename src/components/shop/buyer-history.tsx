import type { ReactNode } from 'react';

import { Txt } from '@/components/ui/txt';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { Order } from '@/lib/api/shop';
import { daysBetween, koreanDay } from '@/lib/dates/day';
import { shopWords } from '@/locales/shop';

/** Shows an operator whether points came from writing that was deleted as soon as it had paid. */
export function BuyerHistory({ joinedAt, postCount, commentCount }: Order): ReactNode {
  const t = useWords(shopWords);
  const days = daysBetween(koreanDay(new Date(joinedAt)), useToday());
  const age = days > 0 ? t('buyer.joined', { count: days }) : t('buyer.new');
  return (
    <Txt kind="caption" className="pb-2">
      {[
        age,
        t('buyer.posts', { count: postCount }),
        t('buyer.comments', { count: commentCount }),
      ].join(' · ')}
    </Txt>
  );
}
