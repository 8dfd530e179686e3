/** A labelled input with its hint or error beneath it. */
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { textLength, tidyText } from '@/lib/text/fields';
import { commonWords } from '@/locales/common';

import { Txt, useTextStyle } from './txt';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Sits at the end of the label's line. */
  badge?: ReactNode;
  className?: string;
}

export function Field({
  label,
  optional,
  hint,
  error,
  badge,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const t = useWords(commonWords);
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-center justify-between gap-2">
        <Txt kind="label" className="shrink">
          {label}
          {optional && <Txt kind="caption"> ({t('optional')})</Txt>}
        </Txt>
        {badge}
      </View>
      {children}
      {error ? (
        <Txt kind="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? <Txt kind="caption">{hint}</Txt> : null}
    </View>
  );
}

/** As in any form in a browser, Enter presses the main button of the dialog or screen. */
function pressMainButton({ target }: { target: unknown }): void {
  const form = (target as HTMLElement).closest('[aria-modal], [data-scene]');
  form?.querySelector<HTMLElement>('[data-main]')?.click();
}

const ENTER = Platform.OS === 'web' && { onSubmitEditing: pressMainButton, blurOnSubmit: false };

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'value'> {
  value: string;
  onChange: (text: string) => void;
  /** Shown as a count. Longer text is kept for the user to shorten, never cut. */
  limit?: number;
  /** A unit or a button inside the field's end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  badge,
  className,
  value,
  onChange,
  limit,
  trailing,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  // Below 16 points a phone's browser zooms in on focus. A line height pushes one line off centre on iOS.
  const { lineHeight, ...text } = useTextStyle('body', 'text', 16);
  const length = textLength(tidyText(value));
  const count = limit !== undefined && (
    <Txt kind="digits" tone={length > limit ? 'danger' : 'faint'}>
      {length}/{limit}
    </Txt>
  );
  return (
    <Field {...{ label, optional, hint, error, className }} badge={badge ?? count}>
      <View
        className={`flex-row items-center border bg-sunk ${error ? 'border-danger' : 'border-rule'}`}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          placeholderTextColor={palette.faint}
          cursorColor={palette.accent}
          // iOS scrolls the screen after the caret only if the field itself does not scroll.
          scrollEnabled={!input.multiline}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3 py-2.5 ${input.multiline ? 'min-h-28' : 'min-h-11'}`}
          {...(!input.multiline && ENTER)}
          {...input}
          style={[text, input.multiline && { lineHeight }, input.style]}
        />
        {typeof trailing === 'string' ? (
          <Txt tone="faint" className="px-3">
            {trailing}
          </Txt>
        ) : (
          trailing
        )}
      </View>
    </Field>
  );
}
