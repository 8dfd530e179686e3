/** Every deal as members see it, with the way to take it down. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DealCard } from '@/components/deals/deal-card';
import { PagedList } from '@/components/online/paged-list';
import { Button } from '@/components/ui/button';
import { Empty } from '@/components/ui/states';
import { useAllDeals, useEndDeal } from '@/hooks/operator/use-all-deals';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { type Deal } from '@/lib/api/deals';
import { operatorWords } from '@/locales/operator';
import { operatorFormWords } from '@/locales/operator-forms';

function EndButton({ deal }: { deal: Deal }): ReactNode {
  const { label, end } = useEndDeal(deal);
  return (
    <Button
      kind="danger"
      className="mx-4 mb-4"
      label={label}
      spoken={`${label}: ${deal.title}`}
      onPress={end}
    />
  );
}

export function DealsDesk(): ReactNode {
  const t = useWords(operatorWords);
  const add = useWords(operatorFormWords)('deal.new');
  const desktop = useIsDesktop();
  const deals = useAllDeals();
  return (
    <>
      <Button kind="main" icon="add" label={add} onPress={() => router.push('/operator-deal')} />
      <PagedList
        list={deals}
        cardsAcross={desktop ? 2 : 1}
        renderRow={(deal) => (
          <>
            <DealCard deal={deal} />
            <EndButton key={deal.id} deal={deal} />
          </>
        )}
        empty={<Empty icon="pricetag-outline" title={t('deals.empty')} />}
      />
    </>
  );
}
