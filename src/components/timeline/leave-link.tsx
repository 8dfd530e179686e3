/** The leave balance in one line, hung under the grid of days. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useBalance } from '@/hooks/leave/use-leave';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import type { Serving } from '@/lib/schedule/entry';
import { leaveWords } from '@/locales/leave';

export function LeaveLink({ serving, today }: { serving: Serving; today: Day }): ReactNode {
  const t = useWords(leaveWords);
  const left = useBalance(serving, today)?.total.left;
  return (
    <Tap
      onPress={() => router.push('/leave')}
      className="min-h-11 flex-row items-center gap-2 border border-t-0 border-rule bg-card py-1 pl-4 pr-3">
      <Icon name="ticket-outline" size={16} tone="leave" />
      <Txt kind="label" className="flex-1">
        {t(left === undefined ? 'title' : 'leaveLeft')}
      </Txt>
      {left !== undefined && (
        <Txt kind="strong" tone={left < 0 ? 'danger' : 'text'}>
          {t('days', { count: left })}
        </Txt>
      )}
      <Icon name="chevron-forward" size={16} tone="faint" />
    </Tap>
  );
}
