import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { progressOn, type ServicePlan } from '@/lib/service';
import { homeWords } from '@/locales/home';

export function DayTotals({ plan, today }: { plan: ServicePlan; today: Day }): ReactNode {
  const t = useWords(homeWords);
  const { servedDays, remainingDays } = progressOn(plan, today);
  const totals = [
    ['total', plan.totalDays],
    ['served', servedDays],
    ['remaining', remainingDays],
  ] as const;
  return (
    <View className="flex-row">
      {totals.map(([name, days], index) => (
        <View key={name} className="flex-1 flex-row">
          {index > 0 && <View className="w-px bg-rule" />}
          <View accessible className="flex-1 justify-between pl-4 pr-1">
            <Txt kind="tiny" size={13} maxFontSizeMultiplier={1.15} tone="faint">
              {t(name)}
            </Txt>
            <Txt kind="figure" testID={`${name}-days`}>
              {days}
            </Txt>
          </View>
        </View>
      ))}
    </View>
  );
}
