/** The optional dates that the timeline counts down to. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choices } from '@/components/ui/choices';
import { FormDate } from '@/components/ui/form';
import type { SoldierForm } from '@/hooks/profile/use-soldier-form';
import { useToday } from '@/hooks/use-today';
import { useWords } from '@/hooks/use-words';
import { plusMonths } from '@/lib/dates/day';
import { CALENDARS } from '@/lib/dates/parse-day';
import { profileWords } from '@/locales/profile';

const USUAL_AGE = 21;

export function PersonalFields({
  form: { control, draft, change },
}: {
  form: SoldierForm;
}): ReactNode {
  const t = useWords(profileWords);
  const today = useToday();
  return (
    <>
      <View className="gap-2">
        <FormDate
          control={control}
          name="birthday"
          optional
          label={t('birthday')}
          hint={draft.birthdayCalendar === 'lunar' ? t('lunarHint') : undefined}
          opensAt={plusMonths(today, -12 * USUAL_AGE)}
        />
        <Choices
          label={t('calendar')}
          options={CALENDARS.map((value) => ({ value, label: t(value) }))}
          value={draft.birthdayCalendar}
          onChange={(birthdayCalendar) => change({ birthdayCalendar })}
        />
      </View>
      {draft.version !== 'parent' && (
        <FormDate control={control} name="anniversary" optional label={t('anniversary')} />
      )}
    </>
  );
}
