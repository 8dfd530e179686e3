/** One choice among a few, all in sight: filters, tabs and short options. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tap } from './tap';
import { Txt } from './txt';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  /** Spoken only. Wrap the choices in a `Field` to show a label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  /** Shares the line's whole width among the options. */
  fill?: boolean;
  /** The options switch views instead of setting a value. */
  tabs?: boolean;
}

export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill,
  tabs,
}: ChoicesProps<Value>): ReactNode {
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full items-center justify-center border py-1 ${fill ? 'grow px-2' : 'px-3.5'} ${chosen ? 'border-text bg-text' : 'border-rule bg-card'}`}>
            <Txt kind="strong" size={14} tone={chosen ? 'card' : 'text'} className="text-center">
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}
