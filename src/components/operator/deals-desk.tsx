/** Every deal as members see it, with the ways to edit it and take it down. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DealCard } from '@/components/deals/deal-card';
import { PagedList } from '@/components/online/paged-list';
import { Button } from '@/components/ui/button';
import { Empty } from '@/components/ui/states';
import { useAllDeals, useEndDeal } from '@/hooks/operator/use-all-deals';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { type Deal } from '@/lib/api/deals';
import { commonWords } from '@/locales/common';
import { operatorWords } from '@/locales/operator';
import { operatorFormWords } from '@/locales/operator-forms';

function DealButtons({ deal }: { deal: Deal }): ReactNode {
  const edit = useWords(commonWords)('edit');
  const { label, end } = useEndDeal(deal);
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-4">
      <Button
        className="grow"
        label={edit}
        spoken={`${edit}: ${deal.title}`}
        onPress={() => router.push(`/operator-deal?id=${deal.id}`)}
      />
      <Button
        kind="danger"
        className="grow"
        label={label}
        spoken={`${label}: ${deal.title}`}
        onPress={end}
      />
    </View>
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
            <DealButtons key={deal.id} deal={deal} />
          </>
        )}
        empty={<Empty icon="pricetag-outline" title={t('deals.empty')} />}
      />
    </>
  );
}
