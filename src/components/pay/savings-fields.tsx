import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui/field';
import { Select } from '@/components/ui/select';
import { textColumn } from '@/components/ui/txt';
import type { Savings } from '@/hooks/pay/use-savings';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Day } from '@/lib/dates/day';
import { formatMonth } from '@/lib/dates/format';
import { payWords } from '@/locales/pay';

interface SavingsFieldsProps {
  savings: Savings;
  days: Day[];
}

export function SavingsFields({
  savings: { choice, fields, choose },
  days,
}: SavingsFieldsProps): ReactNode {
  const t = useWords(payWords);
  const language = useLanguage();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View style={textColumn(128)}>
          <TextField
            label={t('monthlyDeposit')}
            trailing={t('wonUnit')}
            keyboardType="number-pad"
            {...fields.deposit}
          />
        </View>
        <View style={textColumn(128)}>
          <TextField label={t('rate')} trailing="%" keyboardType="decimal-pad" {...fields.rate} />
        </View>
      </View>
      <Select
        label={t('firstMonth')}
        options={days.map((day, index) => ({
          value: String(index),
          label: formatMonth(day, language),
        }))}
        value={String(Math.min(choice.skipped, days.length - 1))}
        onChange={(index) => choose({ skipped: Number(index) })}
      />
    </>
  );
}
