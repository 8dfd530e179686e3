/** Redemptions as an operator lists and settles them. */
import type { Control } from 'react-hook-form';

import { notify } from '@/hooks/notify';
import { useConfirm } from '@/hooks/use-confirm';
import { useSchemaForm } from '@/hooks/use-form';
import { useFailureText, useSend } from '@/hooks/use-online';
import { type Pages, usePages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import type { Page } from '@/lib/api/common';
import { type Order, type RedemptionStatus, voucherSchema } from '@/lib/api/shop';
import { formatPoints } from '@/lib/shop/points';
import { operatorWords } from '@/locales/operator';
import {
  useCancelOrderMutation,
  useOrdersInfiniteQuery,
  useSendVoucherMutation,
} from '@/stores/api/operator';

import { LIVE } from './live';

export function useOrders(status: RedemptionStatus): Pages<Page<Order>> {
  return usePages(useOrdersInfiniteQuery(status, LIVE));
}

export function useRefund(order: Order): () => Promise<void> {
  const t = useWords(operatorWords);
  const confirm = useConfirm();
  const send = useSend();
  const [cancelOrder] = useCancelOrderMutation();

  return async () => {
    const agreed = await confirm({
      title: t('refund.title', { name: order.displayName }),
      message: t('refund.message', { item: order.itemName, points: formatPoints(order.cost) }),
      confirm: t('refund'),
      cancel: t('refund.keep'),
      destructive: true,
    });
    if (agreed && (await send(cancelOrder(order.id)))) notify(t('refund.done'));
  };
}

interface VoucherForm {
  control: Control<{ voucher: string }>;
  sending: boolean;
  failure?: string;
  submit(): Promise<void>;
}

export function useVoucherForm(order: Order, onSent: () => void): VoucherForm {
  const t = useWords(operatorWords);
  const failureText = useFailureText();
  const [sendVoucher, { error, isLoading }] = useSendVoucherMutation();
  const { control, handleSubmit } = useSchemaForm(voucherSchema, { voucher: '' });

  const submit = handleSubmit(async ({ voucher }) => {
    if ((await sendVoucher({ id: order.id, voucher })).error) return;
    onSent();
    notify(t('send.done'));
  });

  return { control, sending: isLoading, failure: error && failureText(error), submit };
}
