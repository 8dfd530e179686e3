/** The calculator's inputs. Each good value counts and is kept at once; a bad one changes nothing. */
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';

import { TextField, type TextFieldProps } from '@/components/ui/field';
import { Select } from '@/components/ui/select';
import { textColumn } from '@/components/ui/txt';
import { useLanguage, useProblemText, useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatMonth } from '@/lib/dates/format';
import { formatWon } from '@/lib/pay/pay';
import type { SavingsChoice } from '@/lib/pay/savings';
import { typedDeposit, typedRate } from '@/lib/pay/schema';
import { payWords } from '@/locales/pay';

interface NumberFieldProps extends Pick<TextFieldProps, 'label' | 'trailing' | 'keyboardType'> {
  initial: string;
  rule: z.ZodType<number, string>;
  onValue: (value: number) => void;
}

function NumberField({ initial, rule, onValue, ...field }: NumberFieldProps): ReactNode {
  const [text, setText] = useState(initial);
  const problemText = useProblemText(payWords);

  function change(typed: string): void {
    setText(typed);
    const read = rule.safeParse(typed);
    if (read.success) onValue(read.data);
  }

  return (
    <View style={textColumn(128)}>
      <TextField
        {...field}
        value={text}
        onChange={change}
        error={problemText(rule.safeParse(text).error?.issues[0]?.message)}
      />
    </View>
  );
}

interface SavingsFieldsProps {
  choice: SavingsChoice;
  days: Day[];
  onChange: (change: Partial<SavingsChoice>) => void;
}

export function SavingsFields({ choice, days, onChange }: SavingsFieldsProps): ReactNode {
  const t = useWords(payWords);
  const language = useLanguage();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <NumberField
          label={t('monthlyDeposit')}
          trailing={t('wonUnit')}
          keyboardType="number-pad"
          initial={formatWon(choice.deposit)}
          rule={typedDeposit}
          onValue={(deposit) => onChange({ deposit })}
        />
        <NumberField
          label={t('rate')}
          trailing="%"
          keyboardType="decimal-pad"
          initial={String(choice.rate)}
          rule={typedRate}
          onValue={(rate) => onChange({ rate })}
        />
      </View>
      <Select
        label={t('firstMonth')}
        options={days.map((day, index) => ({
          value: String(index),
          label: formatMonth(day, language),
        }))}
        value={String(Math.min(choice.skipped, days.length - 1))}
        onChange={(index) => onChange({ skipped: Number(index) })}
      />
    </>
  );
}
