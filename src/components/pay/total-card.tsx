import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { formatWon, sumOf } from '@/lib/pay/pay';
import { payWords } from '@/locales/pay';

interface TotalCardProps {
  label: string;
  parts: { name: string; won: number }[];
  children?: ReactNode;
}

/** A sum in large type over the parts that make it. */
export function TotalCard({ label, parts, children }: TotalCardProps): ReactNode {
  const t = useWords(payWords);
  return (
    <Card accent>
      <View className="gap-1">
        <Txt kind="label" tone="accent">
          {label}
        </Txt>
        <Txt kind="hero" size={34} tone="accent" testID="total-won">
          {t('won', { amount: formatWon(sumOf(parts, 'won')) })}
        </Txt>
      </View>
      {children}
      <View className="gap-0.5">
        {parts.map(({ name, won }) => (
          <View
            key={name}
            accessible
            className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Txt tone="faint">{name}</Txt>
            <Txt kind="number">{t('won', { amount: formatWon(won) })}</Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}
