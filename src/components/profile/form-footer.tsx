/** The discharge date as the form stands, above the button that saves it. */
import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DischargeTag } from '@/components/service/discharge-tag';
import { Button } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import type { SoldierForm } from '@/hooks/profile/use-soldier-form';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDotted, formatWeekday } from '@/lib/dates/format';
import { planService } from '@/lib/service';
import { endDateName, serviceWords } from '@/lib/service/words';
import { profileWords } from '@/locales/profile';

/** The footer never scrolls away, so its text must leave room for the form. */
const PINNED_SCALE = 1.3;

interface FormFooterProps {
  form: SoldierForm;
  label: string;
  onSaved?: () => void;
  /** Saved with the soldier. */
  along?: UnknownAction[];
}

export function FormFooter({
  form: { draft, terms, submit },
  label,
  onSaved,
  along,
}: FormFooterProps): ReactNode {
  const t = useWords(profileWords);
  const service = useWords(serviceWords);
  const language = useLanguage();
  const plan = terms && planService(terms);
  return (
    <View className="gap-2 lg:flex-row lg:items-center lg:gap-8">
      <View
        testID="discharge-preview"
        aria-live="polite"
        className="min-h-7 flex-row flex-wrap items-center gap-x-2 lg:flex-1">
        <Txt kind="label" maxFontSizeMultiplier={PINNED_SCALE}>
          {endDateName(service, draft.category)}
        </Txt>
        {plan ? (
          <>
            <Txt kind="figure" size={20} tone="accent">
              {formatDotted(plan.dischargeDate)}
            </Txt>
            <Txt kind="caption" maxFontSizeMultiplier={PINNED_SCALE} className="grow">
              {formatWeekday(plan.dischargeDate, language)} ·{' '}
              {t('totalDays', { count: plan.totalDays })}
            </Txt>
            <DischargeTag plan={plan} />
          </>
        ) : (
          <Txt kind="caption" maxFontSizeMultiplier={PINNED_SCALE} className="shrink">
            {t('previewEmpty')}
          </Txt>
        )}
      </View>
      <Button
        kind="main"
        className="lg:flex-1"
        label={label}
        onPress={() => submit(onSaved, along)}
      />
    </View>
  );
}
