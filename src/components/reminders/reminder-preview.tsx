/** The reminders that wait, each in the very words that it will be sent in. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Empty } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useLocalToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatTime, localTime } from '@/lib/calls/time';
import { localDay } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import type { Reminder } from '@/lib/reminders/plan';
import { remindersWords } from '@/locales/reminders';

const SHOWN_AT_FIRST = 5;

export function ReminderPreview({ reminders }: { reminders: Reminder[] }): ReactNode {
  const t = useWords(remindersWords);
  const language = useLanguage();
  const today = useLocalToday();
  const [all, setAll] = useState(false);
  const shown = all ? reminders : reminders.slice(0, SHOWN_AT_FIRST);

  if (!reminders.length) return <Empty title={t('none')} message={t('noneDetail')} />;
  return (
    <Card ruled>
      {shown.map(({ id, at, title, body }) => (
        <View key={id} accessible testID="reminder" className="gap-0.5 px-4 py-2.5">
          <Txt kind="label" tone="accent">
            {formatDay(localDay(at), language, today)} · {formatTime(localTime(at), language)}
          </Txt>
          <Txt kind="strong">{title}</Txt>
          <Txt kind="caption">{body}</Txt>
        </View>
      ))}
      {shown.length < reminders.length && (
        <Button
          kind="quiet"
          label={t('showAll', { total: reminders.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
