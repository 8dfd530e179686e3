/** The two kinds of line in the call list. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useLanguage, useWords } from '@/hooks/use-words';
import { type Call, callDay, callTime } from '@/lib/calls/call';
import type { CallMonth } from '@/lib/calls/months';
import { formatDuration, formatTime } from '@/lib/calls/time';
import { formatDay, formatMonth } from '@/lib/dates/format';
import { callWords } from '@/locales/calls';

export function MonthRow({ month, calls, seconds }: CallMonth): ReactNode {
  const t = useWords(callWords);
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-sunk px-4 py-2">
      <Txt kind="label" tone="text" role="heading" aria-level={2}>
        {formatMonth(month, language)}
      </Txt>
      <Txt kind="label">
        {t('count', { count: calls.length })} · {formatDuration(seconds, language)}
      </Txt>
    </View>
  );
}

interface CallRowProps {
  call: Call;
  heard: boolean;
  onListen: (id: string) => void;
}

export function CallRow({ call, heard, onListen }: CallRowProps): ReactNode {
  const t = useWords(callWords);
  const language = useLanguage();
  // The month's line above has the year.
  const day = formatDay(callDay(call), language, callDay(call));
  const time = callTime(call);
  return (
    <View className="flex-row items-center">
      <Tap
        onPress={() => router.push({ pathname: '/call', params: { id: call.id } })}
        className="min-h-14 flex-1 justify-center gap-0.5 px-4 py-2.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Txt kind="strong">{day}</Txt>
          <Txt kind="caption">
            {time && `${formatTime(time, language)} · `}
            {formatDuration(call.durationSec, language)}
          </Txt>
        </View>
        {call.memo ? (
          <Txt kind="prose" size={15} numberOfLines={2}>
            {call.memo}
          </Txt>
        ) : null}
      </Tap>
      {call.audioName ? (
        <View className="pr-1">
          <IconButton
            icon={heard ? 'volume-medium' : 'play-circle-outline'}
            tone="accent"
            label={t('play.call', { day })}
            onPress={() => onListen(call.id)}
          />
        </View>
      ) : null}
    </View>
  );
}
