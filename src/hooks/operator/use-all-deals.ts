/** Deals as an operator lists, adds, edits and ends them. */
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSchemaForm } from '@/hooks/use-form';
import { useSend } from '@/hooks/use-online';
import { type Pages, type Remote, usePages, useRemote } from '@/hooks/use-remote';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import type { Page } from '@/lib/api/common';
import { daysLeftOf, type Deal } from '@/lib/api/deals';
import {
  dealChange,
  type DealDraft,
  dealDraft,
  dealFormSchema,
  type EditedDeal,
} from '@/lib/shop/forms';
import { commonWords } from '@/locales/common';
import { operatorWords } from '@/locales/operator';
import {
  useAddDealMutation,
  useAllDealsInfiniteQuery,
  useChangeDealMutation,
  useDealQuery,
  useDeleteDealMutation,
} from '@/stores/api/operator';

import { LIVE } from './live';

export function useAllDeals(): Pages<Page<Deal>> {
  return usePages(useAllDealsInfiniteQuery(undefined, LIVE));
}

export function useDeal(id: string): Remote<Deal> {
  return useRemote(useDealQuery(id));
}

interface DealForm {
  form: UseFormReturn<DealDraft, unknown, EditedDeal>;
  save(deal: EditedDeal): Promise<object | undefined>;
}

export function useDealForm(deal?: Deal): DealForm {
  const send = useSend();
  const [addDeal] = useAddDealMutation();
  const [changeDeal] = useChangeDealMutation();
  const [opened] = useState(deal);
  const form = useSchemaForm(dealFormSchema(useToday(), opened), dealDraft(opened));
  const save = (edited: EditedDeal): Promise<object | undefined> =>
    send(
      opened
        ? changeDeal({ id: opened.id, ...dealChange(opened, edited) })
        : addDeal({ ...edited, imageId: edited.imageId! })
    );
  return { form, save };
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
