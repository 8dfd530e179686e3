/** A date that can be typed or picked. Its value is the text; `typedDay` turns that into a day. */
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Bearing } from '@/lib/dates/bearing';
import type { Day } from '@/lib/dates/day';
import { formatDay, formatDotted } from '@/lib/dates/format';
import { parseDay } from '@/lib/dates/parse-day';
import { commonWords } from '@/locales/common';

import { IconButton } from './button';
import { Dialog } from './dialog';
import { TextField, type TextFieldProps } from './field';
import { MonthGrid } from './month-grid';

const NUMBER_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

export interface DateFieldProps extends TextFieldProps {
  /** Where the calendar opens while the field is empty; today by default. */
  opensAt?: Day;
  /** The one that the field's rule has, if it takes `3.9` and `오늘`. */
  bearing?: Bearing;
}

export function DateField({ opensAt, bearing, hint, ...field }: DateFieldProps): ReactNode {
  const t = useWords(commonWords);
  const language = useLanguage();
  const today = useToday();
  const [month, setMonth] = useState<Day>();
  const parsed = parseDay(field.value, 'solar', bearing);
  const day = parsed.ok ? parsed.day : undefined;
  const read = day && formatDay(day, language);

  function open(): void {
    Keyboard.dismiss();
    setMonth(day ?? opensAt ?? today);
  }

  function pick(picked: Day): void {
    field.onChange(formatDotted(picked));
    setMonth(undefined);
  }

  return (
    <>
      <TextField
        placeholder={t('date.example', { example: formatDotted(opensAt ?? today) })}
        keyboardType={bearing ? 'default' : NUMBER_KEYS}
        autoComplete="off"
        autoCorrect={false}
        hint={bearing && read && hint ? `${read} · ${hint}` : (hint ?? read)}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('date.pick', { label: field.label })}
            onPress={open}
          />
        }
        {...field}
      />
      {month && (
        <Dialog title={field.label} onClose={() => setMonth(undefined)}>
          <MonthGrid
            month={month}
            onMonthChange={setMonth}
            today={today}
            selected={day}
            onSelect={pick}
          />
        </Dialog>
      )}
    </>
  );
}
