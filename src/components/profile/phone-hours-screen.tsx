import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Aside } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { Screen } from '@/components/ui/screen';
import { textColumn, Txt } from '@/components/ui/txt';
import { usePhoneHoursForm } from '@/hooks/profile/use-phone-hours-form';
import { useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { KINDS_OF_DAY } from '@/lib/today/phone-form';
import { commonWords } from '@/locales/common';
import { phoneHoursWords } from '@/locales/phone-hours';

import { ReadOnlyNotice } from './read-only-notice';

const ENDS = ['from', 'to'] as const;

export function PhoneHoursScreen(): ReactNode {
  const t = useWords(phoneHoursWords);
  const common = useWords(commonWords);
  const whose = useWhose();
  const { control, editable, submit, reset } = usePhoneHoursForm();
  return (
    <Screen
      eyebrow={whose}
      title={t('title')}
      footer={editable && <Button kind="main" label={common('save')} onPress={submit} />}>
      {editable ? <Txt>{t('intro')}</Txt> : <ReadOnlyNotice />}
      {KINDS_OF_DAY.map((days) => (
        <View key={days} className="flex-row flex-wrap gap-3">
          {ENDS.map((end) => (
            <View key={end} style={textColumn(128)}>
              <FormText
                control={control}
                name={`${days}.${end}`}
                label={t(end, { days: t(days) })}
                problems={phoneHoursWords}
                readOnly={!editable}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
              />
            </View>
          ))}
        </View>
      ))}
      {editable && reset && <Button label={t('reset')} onPress={reset} />}
      <Aside>{t('recruits')}</Aside>
    </Screen>
  );
}
