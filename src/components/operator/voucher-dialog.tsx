import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { notify } from '@/hooks/notify';
import { useZodForm } from '@/hooks/use-form';
import { useFailureText } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { type Order, VOUCHER_MAX, voucherSchema } from '@/lib/api/shop';
import { operatorWords } from '@/locales/operator';
import { useSendVoucherMutation } from '@/stores/api/operator';

interface VoucherDialogProps {
  order: Order;
  /** While closed it keeps what was typed. */
  open: boolean;
  onClose: () => void;
}

export function VoucherDialog({ order, open, onClose }: VoucherDialogProps): ReactNode {
  const t = useWords(operatorWords);
  const failureText = useFailureText();
  const [sendVoucher, { error, isLoading }] = useSendVoucherMutation();
  const { control, handleSubmit } = useZodForm(voucherSchema, { voucher: '' });

  const submit = handleSubmit(async ({ voucher }) => {
    if ((await sendVoucher({ id: order.id, voucher })).error) return;
    onClose();
    notify(t('send.done'));
  });

  if (!open) return null;
  return (
    <Dialog title={t('send')} onClose={() => isLoading || onClose()}>
      <Txt kind="strong">{`${order.itemName} · ${order.displayName}`}</Txt>
      <FormText
        control={control}
        name="voucher"
        label={t('voucher')}
        hint={t('voucher.hint')}
        limit={VOUCHER_MAX}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      {error && <Notice kind="error" text={failureText(error)} />}
      <Button kind="main" icon="mail-outline" label={t('voucher.submit')} onPress={submit} />
    </Dialog>
  );
}
