/** Deals as an operator lists, adds and ends them. */
import type { UseFormReturn } from 'react-hook-form';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useZodForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { Page } from '@/lib/api/common';
import { daysLeftOf, type Deal, type NewDeal } from '@/lib/api/deals';
import { dealFormSchema, EMPTY_DEAL } from '@/lib/shop/forms';
import { commonWords } from '@/locales/common';
import { operatorWords } from '@/locales/operator';
import {
  useAddDealMutation,
  useAllDealsInfiniteQuery,
  useDeleteDealMutation,
} from '@/stores/api/operator';

export function useAllDeals(): Pages<Page<Deal>> {
  return usePages(useAllDealsInfiniteQuery());
}

interface DealForm {
  form: UseFormReturn<typeof EMPTY_DEAL, unknown, NewDeal>;
  save(deal: NewDeal): Promise<object | undefined>;
}

export function useDealForm(): DealForm {
  const send = useSend();
  const [addDeal] = useAddDealMutation();
  const form = useZodForm(dealFormSchema(useToday()), EMPTY_DEAL);
  return { form, save: (deal) => send(addDeal(deal)) };
}

export function useEndDeal(deal: Deal): { label: string; end(): Promise<void> } {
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

  return { label, end };
}
