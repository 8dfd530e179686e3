/** The one thing that matters today, over the one line that goes with it. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChecklistRow } from '@/components/checklist/checklist-row';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { HomeDay } from '@/hooks/home/use-home-day';
import { useMinute } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { checklistOn } from '@/lib/today/checklist';
import { leadText } from '@/lib/today/describe';
import { nextPhoneTime } from '@/lib/today/phone';
import { phoneText } from '@/lib/today/phone-text';
import { homeWords } from '@/locales/home';

import { DischargeDay } from './discharge-day';
import { LeadRow } from './lead-row';

const RULED = 'border-t border-rule';

interface LineProps {
  icon: IconName;
  text: string;
  hint: string;
  onPress: () => void;
}

function Line({ icon, text, hint, onPress }: LineProps): ReactNode {
  return (
    <View className={RULED}>
      {/* The target reaches past the line that is drawn. */}
      <Tap
        testID="today-line"
        accessibilityHint={hint}
        onPress={onPress}
        className="-my-1.5 min-h-11 flex-row items-center gap-3 px-3.5 py-3">
        <View className="w-[22px] items-center">
          <Icon name={icon} size={16} tone="faint" />
        </View>
        <Txt kind="caption" tone="text" className="flex-1">
          {text}
        </Txt>
      </Tap>
    </View>
  );
}

function PhoneLine({ day: { serving, events } }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const language = useLanguage();
  const now = new Date(useMinute());
  const text = phoneText(nextPhoneTime(serving, events, now), now, language);
  if (!text) return null;
  return (
    <Line
      icon="phone-portrait-outline"
      text={text}
      hint={t('toPhoneHours')}
      onPress={() => router.push('/phone-hours')}
    />
  );
}

function SecondLine({ day }: { day: HomeDay }): ReactNode {
  const t = useWords(homeWords);
  const language = useLanguage();
  const { serving, today, lead, situation } = day;
  const checklist = checklistOn(serving, today);
  if (checklist.due) {
    return (
      <View className={RULED}>
        <ChecklistRow {...checklist} />
      </View>
    );
  }
  if (lead.kind === 'occasion' && ['meeting', 'exercise', 'recruit'].includes(situation.kind)) {
    return (
      <Line
        icon="flag-outline"
        text={leadText(situation, serving, today, language).headline}
        hint={t('toTimeline')}
        onPress={() => router.navigate('/timeline')}
      />
    );
  }
  return <PhoneLine day={day} />;
}

export function TodayCard({ day }: { day: HomeDay }): ReactNode {
  return (
    <View className="border border-accent bg-card">
      {day.lastDay ? (
        <DischargeDay day={day} />
      ) : (
        <>
          <LeadRow day={day} />
          <SecondLine day={day} />
        </>
      )}
    </View>
  );
}
