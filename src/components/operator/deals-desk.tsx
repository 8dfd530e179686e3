/** Every deal as members see it, with the way to take it down. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DealCard } from '@/components/deals/deal-card';
import { PagedList } from '@/components/online/paged-list';
import { Button } from '@/components/ui/button';
import { Empty } from '@/components/ui/states';
import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useIsDesktop } from '@/hooks/use-look';
import { useSend } from '@/hooks/use-online';
import { usePages } from '@/hooks/use-remote';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { daysLeftOf, type Deal } from '@/lib/api/deals';
import { commonWords } from '@/locales/common';
import { operatorWords } from '@/locales/operator';
import { operatorFormWords } from '@/locales/operator-forms';
import { useAllDealsInfiniteQuery, useDeleteDealMutation } from '@/stores/api/operator';

function EndButton({ deal }: { deal: Deal }): ReactNode {
  const t = useWords(operatorWords);
  const common = useWords(commonWords);
  const confirm = useConfirm();
  const send = useSend();
  const [deleteDeal] = useDeleteDealMutation();
  const running = daysLeftOf(deal, useToday()) >= 0;
  const label = running ? t('endDeal') : common('delete');

  async function end(): Promise<void> {
    const agreed = await confirm({
      title: t(running ? 'endDeal.title' : 'deleteDeal.title'),
      message: t('endDeal.message', { title: deal.title }),
      confirm: label,
      destructive: true,
    });
    if (agreed && (await send(deleteDeal(deal.id)))) notify(t('endDeal.done'));
  }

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
  const deals = usePages(useAllDealsInfiniteQuery());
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
