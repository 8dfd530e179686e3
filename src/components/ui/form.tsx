/** Fields bound to a `useSchemaForm`. */
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useProblemText } from '@/hooks/use-words';
import type { Words } from '@/lib/words/define';

import { DateField, type DateFieldProps } from './date-field';
import { TextField, type TextFieldProps } from './field';

interface Binding<Typed extends FieldValues, Clean> {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
  /** Wording for the codes of the feature's own rules. */
  problems?: Words<string>;
}

type Bound = Pick<TextFieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

function useBound<Typed extends FieldValues, Clean>({
  control,
  name,
  problems,
}: Binding<Typed, Clean>): Bound {
  const { field, fieldState } = useController({ control, name });
  const problemText = useProblemText(problems);
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: problemText(fieldState.error?.message) };
}

export function FormText<Typed extends FieldValues, Clean>({
  control,
  name,
  problems,
  ...field
}: Binding<Typed, Clean> & Omit<TextFieldProps, keyof Bound>): ReactNode {
  const bound = useBound({ control, name, problems });
  return <TextField {...field} {...bound} />;
}

export function FormDate<Typed extends FieldValues, Clean>({
  control,
  name,
  problems,
  ...field
}: Binding<Typed, Clean> & Omit<DateFieldProps, keyof Bound>): ReactNode {
  const bound = useBound({ control, name, problems });
  return <DateField {...field} {...bound} />;
}
