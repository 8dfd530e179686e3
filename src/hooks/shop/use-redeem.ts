/** Redeems an item. Until the server's answer is known, every try repeats the same stored request. */
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CallError } from '@/hooks/use-online';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import type { Redeemed, ShopItem } from '@/lib/api/shop';
import { keyPrefix, settlesAttempt } from '@/lib/shop/attempts';
import { useRedeemMutation } from '@/stores/api/shop';
import { selectUid } from '@/stores/slices/account';
import { attemptMade, attemptSettled, selectAttempt } from '@/stores/slices/redeeming';

interface Redeeming {
  redeem(): Promise<void>;
  /** Puts the receipt away, so that the item can be redeemed anew. */
  startOver(): void;
  sending: boolean;
  /** An earlier try went unanswered, and may have gone through. */
  inDoubt: boolean;
  /** The last try repeated an earlier one. */
  repeated: boolean;
  receipt: Redeemed | undefined;
  error: CallError | undefined;
}

export function useRedeem(item: ShopItem): Redeeming {
  const { dispatch, keeper } = useAppStore();
  const uid = useAppSelector(selectUid) ?? '';
  const earlier = useAppSelector((state) => selectAttempt(state, uid, item.id));
  const [send, { data: receipt, error, reset }] = useRedeemMutation();
  const [sending, setSending] = useState(false);
  const [repeated, setRepeated] = useState(false);

  async function redeem(): Promise<void> {
    const key = keyPrefix(uid) + randomUUID();
    const attempt = earlier ?? { itemId: item.id, cost: item.costPoints, key };
    setSending(true);
    setRepeated(earlier !== undefined);
    if (!earlier) dispatch(attemptMade(attempt));
    await keeper.flush();
    if (settlesAttempt((await send(attempt)).error)) dispatch(attemptSettled(attempt));
    setSending(false);
  }

  const inDoubt = sending ? repeated : earlier !== undefined;
  return { redeem, startOver: reset, sending, inDoubt, repeated, receipt, error };
}
