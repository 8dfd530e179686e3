/** The discharge and each promotion, editable, with a badge and a reset on those set by hand. */
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { SwitchRow } from '@/components/ui/row';
import { Notice } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import type { SoldierForm } from '@/hooks/profile/use-soldier-form';
import { useProblemText, useWords } from '@/hooks/use-words';
import { formatDotted } from '@/lib/dates/format';
import type { ServiceTerms } from '@/lib/service';
import {
  type Adjustable,
  type AdjustableDate,
  adjustableDates,
  adjustableGraduation,
  followingMoves,
} from '@/lib/service/overrides';
import {
  endDateName,
  promotionName,
  type ServiceTranslate,
  serviceWords,
} from '@/lib/service/words';
import { profileWords } from '@/locales/profile';

interface OverrideFieldProps {
  form: SoldierForm;
  terms: ServiceTerms;
  adjustable: AdjustableDate;
  hint?: string;
}

function nameOf(service: ServiceTranslate, key: Adjustable, { category }: ServiceTerms): string {
  if (key === 'discharge') return endDateName(service, category);
  return key === 'graduation' ? service(key) : promotionName(service, key);
}

function OverrideField({
  form,
  terms,
  adjustable: { key, calculated, date },
  hint,
}: OverrideFieldProps): ReactNode {
  const t = useWords(profileWords);
  const service = useWords(serviceWords);
  const problemText = useProblemText(profileWords);
  const {
    field: { ref, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control: form.control, name: `overrides.${key}` });
  const label = nameOf(service, key, terms);

  const adjusted = date !== calculated;
  const moves = isDirty ? followingMoves(terms, key) : [];

  const moveLater = (): void =>
    form.adjust(
      Object.fromEntries(moves.map((move) => [move.key, adjusted ? formatDotted(move.date) : null]))
    );

  return (
    <View className="gap-1">
      <DateField
        ref={ref}
        label={label}
        value={form.draft.overrides[key] ?? formatDotted(calculated)}
        onChange={(text) => form.adjust({ [key]: text })}
        onBlur={onBlur}
        placeholder={formatDotted(calculated)}
        opensAt={calculated}
        error={problemText(error?.message)}
        hint={hint}
        badge={adjusted && <Tag label={service('adjusted')} tone="visit" />}
      />
      {(adjusted || error) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Txt kind="caption">{t('calculated', { day: formatDotted(calculated) })}</Txt>
          <Button
            label={t('reset')}
            spoken={t('resetOne', { label })}
            onPress={() => form.adjust({ [key]: null })}
          />
        </View>
      )}
      {moves.length > 0 && (
        <Notice
          text={t('moveLater')}
          action={{ label: t('moveLaterAction'), onPress: moveLater }}
        />
      )}
    </View>
  );
}

function Dates({ form, terms }: Pick<OverrideFieldProps, 'form' | 'terms'>): ReactNode {
  const t = useWords(profileWords);
  const [discharge, ...promotions] = adjustableDates(terms);

  function hintFor({ key, date }: AdjustableDate): string | undefined {
    if (key === 'graduation') return t(terms.category === 'social' ? 'workedFirst' : 'expected');
    return date > discharge.date ? t('droppedOut') : undefined;
  }

  return [discharge, ...adjustableGraduation(terms), ...promotions].map((adjustable) => (
    <OverrideField
      key={adjustable.key}
      form={form}
      terms={terms}
      adjustable={adjustable}
      hint={hintFor(adjustable)}
    />
  ));
}

export function OverrideFields({ form }: { form: SoldierForm }): ReactNode {
  const t = useWords(profileWords);
  const { terms, draft, change } = form;
  return (
    <>
      <View className="gap-1">
        <Txt kind="heading" role="heading" aria-level={2}>
          {t('adjustments')}
        </Txt>
        <Txt kind="caption">{t('adjustHint')}</Txt>
      </View>
      {terms && <Dates form={form} terms={terms} />}
      <Card ruled>
        <SwitchRow
          title={t('plainCount')}
          detail={t('plainCount.detail')}
          value={draft.countFromEnlistment}
          onChange={(countFromEnlistment) => change({ countFromEnlistment })}
        />
      </Card>
    </>
  );
}
