import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormText } from '@/components/ui/form';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useVoucherForm } from '@/hooks/operator/use-orders';
import { useWords } from '@/hooks/use-words';
import { type Order, VOUCHER_MAX } from '@/lib/api/shop';
import { operatorWords } from '@/locales/operator';

interface VoucherDialogProps {
  order: Order;
  /** While closed it keeps what was typed. */
  open: boolean;
  onClose: () => void;
}

export function VoucherDialog({ order, open, onClose }: VoucherDialogProps): ReactNode {
  const t = useWords(operatorWords);
  const { control, sending, failure, submit } = useVoucherForm(order, onClose);

  if (!open) return null;
  return (
    <Dialog title={t('send')} onClose={() => sending || onClose()}>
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
      {failure && <Notice kind="error" text={failure} />}
      <Button kind="main" icon="mail-outline" label={t('voucher.submit')} onPress={submit} />
    </Dialog>
  );
}
