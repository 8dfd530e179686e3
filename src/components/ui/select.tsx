/** One choice among many, in the system's own picker. */
import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { commonWords } from '@/locales/common';

import { Button } from './button';
import type { Option } from './choices';
import { Dialog } from './dialog';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Tap } from './tap';
import { Txt, useTextStyle } from './txt';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactNode {
  const t = useWords(commonWords);
  const palette = usePalette();
  const { color, fontFamily, fontSize } = useTextStyle('body', 'text', 16);
  const [open, setOpen] = useState(false);
  // iOS draws a tall wheel, so there it waits in a dialog behind a one-line field.
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(next) => onChange(next)}
      dropdownIconColor={palette.faint}
      itemStyle={{ color, fontFamily }}
      style={
        !wheel && {
          color,
          fontFamily,
          fontSize,
          backgroundColor: palette.sunk,
          minHeight: 44,
          paddingHorizontal: 8,
        }
      }>
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field {...field}>
      {wheel ? (
        <Tap
          aria-label={field.label}
          aria-valuetext={options.find((option) => option.value === value)?.label}
          onPress={() => setOpen(true)}
          className="min-h-11 flex-row items-center gap-2 border border-rule bg-sunk px-3 py-2">
          <Txt size={16} className="flex-1">
            {options.find((option) => option.value === value)?.label}
          </Txt>
          <Icon name="chevron-down" size={16} tone="faint" />
        </Tap>
      ) : (
        <View className="border border-rule bg-sunk pr-2">{picker}</View>
      )}
      {open && (
        <Dialog title={field.label} onClose={() => setOpen(false)}>
          {picker}
          <Button kind="main" label={t('done')} onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </Field>
  );
}
