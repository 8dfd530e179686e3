import type { ReactNode } from 'react';

import { CalculatorTheme } from '@/components/themes/calculator-theme';

import { CountdownCard, type CountdownProps } from './countdown-card';
import { DayTotals } from './day-totals';
import { StepsCard } from './steps-card';

/** The part of Home that wears the theme and goes into a capture. */
export function Calculator({ plan, today, still }: CountdownProps): ReactNode {
  return (
    <CalculatorTheme plan={plan} today={today}>
      <CountdownCard plan={plan} today={today} still={still} />
      <DayTotals plan={plan} today={today} />
      <StepsCard plan={plan} today={today} />
    </CalculatorTheme>
  );
}
