/** The Notes hub's call tab: the totals, every call by month, and one player. */
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { RuledList } from '@/components/ui/ruled-list';
import { Empty } from '@/components/ui/states';
import { useIsDesktop } from '@/hooks/use-look';
import { useSoldier } from '@/hooks/use-soldier';
import { useAppSelector } from '@/hooks/use-store';
import { useLocalToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { callDay } from '@/lib/calls/call';
import { callMonths } from '@/lib/calls/months';
import { formatDay } from '@/lib/dates/format';
import { callWords } from '@/locales/calls';
import { commonWords } from '@/locales/common';
import { selectCalls } from '@/stores/slices/calls';

import { CallRow, MonthRow } from './call-rows';
import { CallSummary } from './call-summary';
import { Player } from './player';

export function CallNote(): ReactNode {
  const t = useWords(callWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const desktop = useIsDesktop();
  const today = useLocalToday();
  const soldierId = useSoldier().soldier.id;
  const all = useAppSelector(selectCalls);
  const calls = useMemo(() => all.filter((call) => call.soldierId === soldierId), [all, soldierId]);
  const months = useMemo(() => callMonths(calls), [calls]);
  const rows = useMemo(() => months.flatMap((month) => [month, ...month.calls]), [months]);
  const [heardId, setHeardId] = useState<string>();
  const heard = calls.find(({ id }) => id === heardId);

  const listen = (id: string): void => setHeardId(id === heardId ? undefined : id);

  const summary = (
    <>
      <CallSummary months={months} today={today} />
      <Button kind="main" icon="add" label={t('add')} onPress={() => router.push('/call')} />
    </>
  );

  const player = heard?.audioName ? (
    <Player
      key={heard.audioName}
      atOnce
      name={heard.audioName}
      title={formatDay(callDay(heard), language, today)}
      trailing={
        <IconButton icon="close" label={common('close')} onPress={() => listen(heard.id)} />
      }
    />
  ) : null;

  return (
    <View className={`flex-1 ${desktop ? 'flex-row gap-8' : ''}`}>
      {desktop && (
        <View className="flex-1 gap-4">
          {summary}
          {player}
        </View>
      )}
      <View className="flex-1">
        <RuledList
          data={rows}
          keyExtractor={(row) => ('month' in row ? row.month : row.id)}
          getItemType={(row) => ('month' in row ? 'month' : 'call')}
          header={!desktop && summary}
          empty={
            <Empty icon="call-outline" title={t('empty.title')} message={t('empty.message')} />
          }
          renderRow={(row) =>
            'month' in row ? (
              <MonthRow {...row} />
            ) : (
              <CallRow call={row} heard={row.id === heardId} onListen={listen} />
            )
          }
        />
      </View>
      {!desktop && player && <View className="py-2">{player}</View>}
    </View>
  );
}
