/** The rows of the shop's three lists. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShareButtons } from '@/components/online/share-buttons';
import { Bar } from '@/components/ui/bar';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { Tone } from '@/constants/tokens';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import type { PointsEntry, PointsReason } from '@/lib/api/points';
import type { Redemption, RedemptionStatus, ShopItem } from '@/lib/api/shop';
import { formatPoints, formatPointsChange } from '@/lib/shop/points';
import { shopWords } from '@/locales/shop';

import { ItemLine } from './item-line';

/** At this stock or less, the shelf says how many are left. */
const FEW = 10;

function Reach({ balance, cost }: { balance: number; cost: number }): ReactNode {
  const t = useWords(shopWords);
  if (balance >= cost)
    return (
      <Txt kind="label" tone="accent">
        {t('affordable')}
      </Txt>
    );
  return (
    <>
      <View aria-hidden>
        <Bar share={balance / cost} label={t('balance')} />
      </View>
      <Txt kind="caption">{t('toGo', { points: formatPoints(cost - balance) })}</Txt>
    </>
  );
}

interface ItemRowProps {
  item: ShopItem;
  /** Absent when signed out. */
  balance: number | undefined;
  onPress: () => void;
}

export function ItemRow({ item, balance, onPress }: ItemRowProps): ReactNode {
  const t = useWords(shopWords);
  const { costPoints, stock } = item;
  const soldOut = stock === 0;
  return (
    <Tap disabled={soldOut} onPress={onPress} className="p-3">
      <ItemLine item={item}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Txt kind="number" tone={soldOut ? 'faint' : 'text'}>
            {formatPoints(costPoints)}
          </Txt>
          {soldOut && <Tag label={t('soldOut')} />}
          {!soldOut && stock <= FEW && <Tag tone="leave" label={t('fewLeft', { count: stock })} />}
        </View>
        {balance !== undefined && !soldOut && <Reach balance={balance} cost={costPoints} />}
      </ItemLine>
    </Tap>
  );
}

const STATUS_TONES: Record<RedemptionStatus, Tone> = {
  pending: 'leave',
  sent: 'accent',
  cancelled: 'faint',
};

/** The voucher, or else what the status means. */
export function Outcome({ itemName, status, voucher }: Redemption): ReactNode {
  const t = useWords(shopWords);
  if (!voucher) return <Txt kind="caption">{t(`${status}.detail`)}</Txt>;
  return (
    <View className="gap-2 py-1">
      <View className="border border-dashed border-accent bg-page px-3 py-2.5">
        <Txt kind="strong" selectable>
          {voucher}
        </Txt>
      </View>
      <ShareButtons text={voucher} message={`${itemName}\n${voucher}`} />
    </View>
  );
}

interface RedemptionRowProps {
  redemption: Redemption;
  /** Takes the place of the outcome that a member is shown. */
  children?: ReactNode;
}

export function RedemptionRow({ redemption, children }: RedemptionRowProps): ReactNode {
  const t = useWords(shopWords);
  const ago = useAgo();
  const { itemName, cost, status, createdAt } = redemption;
  return (
    <View testID="redemption" className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Txt kind="prose" className="min-w-0 flex-1">
          {itemName}
        </Txt>
        <Tag label={t(status)} tone={STATUS_TONES[status]} />
      </View>
      <Txt kind="caption">
        <Txt kind="digits">{formatPoints(cost)}</Txt> · {ago(createdAt)}
      </Txt>
      {children ?? <Outcome {...redemption} />}
    </View>
  );
}

const REASON_ICONS: Record<PointsReason, IconName> = {
  post: 'create-outline',
  comment: 'chatbubble-outline',
  redeem: 'gift-outline',
  refund: 'arrow-undo-outline',
};

export function PointsRow({ amount, reason, createdAt }: PointsEntry): ReactNode {
  const t = useWords(shopWords);
  const ago = useAgo();
  return (
    <Row
      icon={REASON_ICONS[reason]}
      title={t(`reason.${reason}`)}
      detail={ago(createdAt)}
      trailing={
        <Txt kind="number" tone={amount > 0 ? 'accent' : 'faint'}>
          {formatPointsChange(amount)}
        </Txt>
      }
    />
  );
}
