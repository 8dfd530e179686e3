/** What a leave is charged to, kept in sight above its Save button. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import type { Charge } from '@/hooks/leave/use-charge';
import { useDrawsText } from '@/hooks/leave/use-draws-text';
import { useWords } from '@/hooks/use-words';
import { leaveWords } from '@/locales/leave';

export function ChargeLine({ charge, first }: { charge: Charge; first: boolean }): ReactNode {
  const t = useWords(leaveWords);
  const drawsText = useDrawsText();
  const { balance, draws, shortfalls } = charge;
  const [lacking] = shortfalls;
  const cost = draws ? drawsText(draws) : t('chargedTo', { kind: t(first ? 'first' : 'regular') });
  const after = lacking
    ? t(`lacking.${lacking.mistimed?.why ?? 'days'}`)
    : balance && t('totalLeft', { count: balance.total.left });

  return (
    <View className="flex-row items-center gap-2">
      <Icon name={lacking ? 'alert-circle-outline' : 'ticket-outline'} size={16} tone="leave" />
      <Txt
        testID="charge"
        kind="label"
        tone={lacking ? 'leave' : 'text'}
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        className="flex-1">
        {after ? `${cost} · ${after}` : cost}
      </Txt>
    </View>
  );
}
