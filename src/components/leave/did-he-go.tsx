/** The one question about a planned leave whose day has come. Draws nothing when there is none. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { textColumn, Txt } from '@/components/ui/txt';
import { useDidHeGo } from '@/hooks/leave/use-did-he-go';
import { useSoldier } from '@/hooks/use-soldier';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatRange } from '@/lib/dates/format';
import { lastDay } from '@/lib/schedule/span';
import { didHeGoWords } from '@/locales/did-he-go';

export function DidHeGo(): ReactNode {
  const t = useWords(didHeGoWords);
  const language = useLanguage();
  const today = useToday();
  const question = useDidHeGo(useSoldier(), today);
  if (!question) return null;
  const { leave, answer } = question;
  const dates = formatRange(leave.start, lastDay(leave), language, today);

  // The key makes the next question's buttons new ones, which a second tap does not reach.
  return (
    <View
      key={leave.id}
      testID="did-he-go"
      className="flex-row flex-wrap items-center justify-end gap-2 border border-leave bg-card py-1.5 pl-3 pr-1.5">
      <View accessible style={textColumn(160)}>
        <Txt kind="prose">{t('question')}</Txt>
        <Txt kind="caption">{dates}</Txt>
      </View>
      <View className="flex-row gap-1.5">
        <Button label={t('no')} onPress={() => answer(false)} />
        <Button label={t('yes')} onPress={() => answer(true)} />
      </View>
    </View>
  );
}
