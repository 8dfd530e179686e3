import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentMark } from '@/components/spaces/sharing-mark';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import type { Grant } from '@/lib/leave/grant';
import { leaveWords } from '@/locales/leave';

interface GrantRowProps {
  grant: Grant;
  unspent: number;
  /** The figure is the app's own, which the user has yet to check. */
  assumed: boolean;
  today: Day;
}

export function GrantRow({ grant, unspent, assumed, today }: GrantRowProps): ReactNode {
  const t = useWords(leaveWords);
  const { id, kind, title, days, received, expires } = grant;
  const expired = expires !== undefined && expires < today;
  const details = [
    title && t(kind),
    unspent ? t(expired ? 'lost' : 'unspent', { count: unspent }) : t('spent'),
    received && t('since', { day: formatDotted(received) }),
    expires && t('until', { day: formatDotted(expires) }),
    assumed && t('usual'),
  ];
  return (
    <Row
      title={title || t('kindLeave', { kind: t(kind) })}
      detail={details.filter(Boolean).join(' · ')}
      tone={expired ? 'faint' : undefined}
      trailing={
        <View className="max-w-full items-end">
          <Txt kind="number">{t('days', { count: days })}</Txt>
          <UnsentMark row={grant} />
        </View>
      }
      onPress={() => router.push({ pathname: '/grant', params: { id } })}
    />
  );
}
