/** Discounts on other people's sites. Browsing needs no account. */
import type { ReactNode } from 'react';

import { PagedList } from '@/components/online/paged-list';
import { Aside } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Empty } from '@/components/ui/states';
import { useDeals } from '@/hooks/deals/use-deals';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { dealWords } from '@/locales/deals';

import { DealCard } from './deal-card';

export function DealsScreen(): ReactNode {
  const t = useWords(dealWords);
  const desktop = useIsDesktop();
  const deals = useDeals();
  return (
    <Screen wide scroll={false} title={t('title')}>
      <PagedList
        list={deals}
        cardsAcross={desktop ? 2 : 1}
        header={<Aside>{t('intro')}</Aside>}
        renderRow={(deal) => <DealCard deal={deal} />}
        empty={
          <Empty icon="pricetag-outline" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}
