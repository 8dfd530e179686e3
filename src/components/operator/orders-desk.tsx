/** Redemptions by status. One that waits is sent with its voucher, or cancelled. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { BuyerHistory } from '@/components/shop/buyer-history';
import { RedemptionRow } from '@/components/shop/shop-rows';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Empty } from '@/components/ui/states';
import { useOrders, useRefund } from '@/hooks/operator/use-orders';
import { useWords } from '@/hooks/use-words';
import { type Order, REDEMPTION_STATUSES, type RedemptionStatus } from '@/lib/api/shop';
import { operatorWords } from '@/locales/operator';
import { shopWords } from '@/locales/shop';

import { MemberLine } from './member-line';
import { VoucherDialog } from './voucher-dialog';

function OrderRow({ order, onSend }: { order: Order; onSend: () => void }): ReactNode {
  const t = useWords(operatorWords);
  const refund = useRefund(order);

  return (
    <RedemptionRow redemption={order}>
      <MemberLine {...order} />
      <BuyerHistory {...order} />
      {order.status === 'pending' && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          <Button className="grow" kind="danger" label={t('refund')} onPress={refund} />
          <Button className="grow" label={t('send')} onPress={onSend} />
        </View>
      )}
    </RedemptionRow>
  );
}

export function OrdersDesk(): ReactNode {
  const t = useWords(operatorWords);
  const shop = useWords(shopWords);
  const [status, setStatus] = useState<RedemptionStatus>('pending');
  const [sending, setSending] = useState<{ order: Order; open: boolean }>();
  const orders = useOrders(status);

  return (
    <>
      <Choices
        tabs
        label={t('orders')}
        options={REDEMPTION_STATUSES.map((value) => ({ value, label: shop(value) }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        key={status}
        list={orders}
        renderRow={(order) => (
          <OrderRow key={order.id} order={order} onSend={() => setSending({ order, open: true })} />
        )}
        empty={<Empty icon="receipt-outline" title={t(`orders.empty.${status}`)} />}
      />
      {sending && (
        <VoucherDialog
          key={sending.order.id}
          {...sending}
          onClose={() => setSending({ ...sending, open: false })}
        />
      )}
    </>
  );
}
