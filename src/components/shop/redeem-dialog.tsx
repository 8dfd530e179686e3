/** Asks before points are spent, then shows the receipt. The server alone decides a refusal. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { RequestNotice } from '@/components/online/request-state';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { useRedeem } from '@/hooks/shop/use-redeem';
import type { Purse } from '@/hooks/shop/use-shop';
import { useFailureText, useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { ShopItem } from '@/lib/api/shop';
import { formatPoints } from '@/lib/shop/points';
import { commonWords } from '@/locales/common';
import { shopWords } from '@/locales/shop';

import { ItemLine } from './item-line';
import { Outcome } from './shop-rows';

function Sum({ label, points, tone }: { label: string; points: number; tone?: Tone }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Txt tone={tone ?? 'faint'}>{label}</Txt>
      <Txt kind="number" tone={tone}>
        {formatPoints(points)}
      </Txt>
    </View>
  );
}

function Bill({ balance, cost }: { balance: number; cost: number }): ReactNode {
  const t = useWords(shopWords);
  return (
    <View className="gap-2">
      <Sum label={t('balance')} points={balance} />
      <Sum label={t('redeem.cost')} points={cost} />
      <Divider bold />
      {balance < cost ? (
        <Sum label={t('redeem.short')} points={cost - balance} tone="danger" />
      ) : (
        <Sum label={t('redeem.after')} points={balance - cost} tone="accent" />
      )}
    </View>
  );
}

interface RedeemDialogProps {
  item: ShopItem;
  purse: Purse;
  onClose: () => void;
  onSeeStatus: () => void;
}

export function RedeemDialog({ item, purse, onClose, onSeeStatus }: RedeemDialogProps): ReactNode {
  const t = useWords(shopWords);
  const common = useWords(commonWords);
  const failureText = useFailureText();
  const online = useOnline();
  const { redeem, startOver, sending, inDoubt, repeated, receipt, error } = useRedeem(item);
  const refunded = receipt?.status === 'cancelled';
  const delivery = <Txt kind="caption">{t('redeem.delivery', { email: purse.email })}</Txt>;

  return (
    <Dialog
      title={t(refunded ? 'refunded.title' : receipt ? 'redeemed.title' : 'redeem.title')}
      // Closing while the call is under way would hide its outcome.
      onClose={() => sending || onClose()}>
      <ItemLine item={item} />
      {receipt ? (
        <>
          <Sum label={t('redeemed.balance')} points={receipt.balance} tone="accent" />
          {repeated && !refunded && <Notice text={t('redeemed.once')} />}
          {receipt.status === 'pending' ? delivery : <Outcome {...receipt} />}
          {refunded && <Button label={t('refunded.again')} onPress={startOver} />}
        </>
      ) : (
        <>
          {inDoubt ? (
            <>
              <Sum label={t('redeem.cost')} points={item.costPoints} />
              <Txt>{t('redeem.inDoubt')}</Txt>
            </>
          ) : (
            <Bill balance={purse.balance} cost={item.costPoints} />
          )}
          {delivery}
          {online && error ? <Notice kind="error" text={failureText(error)} /> : <RequestNotice />}
        </>
      )}
      <Button
        kind="main"
        label={receipt ? t('redeemed.see') : inDoubt ? common('retry') : t('redeem.confirm')}
        disabled={!receipt && !online}
        onPress={receipt ? onSeeStatus : redeem}
      />
    </Dialog>
  );
}
