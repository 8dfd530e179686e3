import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { Day } from '@/lib/dates/day';
import type { ServicePlan } from '@/lib/service';

interface CalculatorThemeProps {
  plan: ServicePlan;
  today: Day;
  children: ReactNode;
}

export function CalculatorTheme({ children }: CalculatorThemeProps): ReactNode {
  return <View className="gap-3.5">{children}</View>;
}

export function CountdownFrame({ children }: { children: ReactNode }): ReactNode {
  return <Card accent>{children}</Card>;
}
