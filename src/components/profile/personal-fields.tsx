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

interface BirthdayFieldProps {
  form: SoldierForm;
  name: 'birthday' | 'partnerBirthday';
}

export function BirthdayField({
  form: { control, draft, change },
  name,
}: BirthdayFieldProps): ReactNode {
  const t = useWords(profileWords, draft.version);
  const today = useToday();
  const calendar = draft[`${name}Calendar`];
  return (
    <View className="gap-2">
      <FormDate
        control={control}
        name={name}
        optional
        label={t(name)}
        problems={profileWords}
        hint={calendar === 'lunar' ? t('lunarHint') : undefined}
        opensAt={plusMonths(today, -12 * USUAL_AGE)}
      />
      {(draft[name] !== '' || calendar === 'lunar') && (
        <Choices
          label={t('calendar', { birthday: t(name) })}
          options={CALENDARS.map((value) => ({ value, label: t(value) }))}
          value={calendar}
          onChange={(value) => change({ [`${name}Calendar`]: value })}
        />
      )}
    </View>
  );
}

export function CoupleFields({ form }: { form: SoldierForm }): ReactNode {
  const t = useWords(profileWords);
  if (form.draft.version === 'parent') return null;
  return (
    <>
      <BirthdayField form={form} name="partnerBirthday" />
      <FormDate
        control={form.control}
        name="anniversary"
        optional
        label={t('anniversary')}
        problems={profileWords}
      />
    </>
  );
}
