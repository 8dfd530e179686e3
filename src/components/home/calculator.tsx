import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';

import { Countdown, type CountdownProps } from './countdown';
import { DayTotals } from './day-totals';
import { Steps } from './steps';

/** All the figures of a service: the part of Home that goes into a capture. */
export function Calculator(props: CountdownProps): ReactNode {
  return (
    <Card ruled>
      <Countdown {...props} />
      <DayTotals {...props} />
      <Steps {...props} />
    </Card>
  );
}
