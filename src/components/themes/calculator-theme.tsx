/** Dresses the calculator in the chosen theme. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useAppSelector } from '@/hooks/use-store';
import type { Day } from '@/lib/dates/day';
import type { ServicePlan } from '@/lib/service';

import { ThemePanel } from './theme-panel';

interface CalculatorThemeProps {
  plan: ServicePlan;
  today: Day;
  children: ReactNode;
}

export function CalculatorTheme({ plan, today, children }: CalculatorThemeProps): ReactNode {
  const id = useAppSelector((state) => state.appearance.themeId);
  if (id === 'notebook') return <View className="gap-3.5">{children}</View>;
  return (
    <ThemePanel id={id} plan={plan} today={today}>
      <View className="gap-2.5">{children}</View>
    </ThemePanel>
  );
}

/** The countdown is a card in the notebook, and stands on the ground of any other theme. */
export function CountdownFrame({ children }: { children: ReactNode }): ReactNode {
  const plain = useAppSelector((state) => state.appearance.themeId === 'notebook');
  return plain ? <Card accent>{children}</Card> : <View className="px-4 pt-2">{children}</View>;
}
