/** A field with no Save button. On the way to 600000 it reads 60000, which nobody meant. */
import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';

import { useProblemText } from '@/hooks/use-words';
import type { Words } from '@/lib/words/define';

interface FinishedValueOptions<Value> {
  /** The saved value, as text. */
  value: string;
  rule: v.GenericSchema<string, Value>;
  /** Wording for the codes of the feature's own rule. */
  problems?: Words<string>;
  onFinish: (value: Value) => unknown;
}

export interface FinishedValue<Value> {
  /** To spread on a `TextField`. */
  field: {
    value: string;
    error: string | undefined;
    onChange: (text: string) => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
  };
  /** What is being typed, while it is valid: for a preview. */
  typed: Value | undefined;
}

/**
 * Hands on a valid value when the user leaves the field or its screen, or presses Enter. Text that
 * is not valid stays in the field with its error, and changes nothing.
 */
export function useFinishedValue<Value>({
  value,
  rule,
  problems,
  onFinish,
}: FinishedValueOptions<Value>): FinishedValue<Value> {
  const problemText = useProblemText(problems);
  const [typing, setTyping] = useState<{ text: string; over: string }>();
  // A newly saved value, from this field or any other control, replaces what was typed.
  if (typing && typing.over !== value) setTyping(undefined);
  const read = typing && v.safeParse(rule, typing.text);

  function finish(): void {
    if (read?.success) onFinish(read.output);
  }

  // Going back with the keyboard open closes a screen without blurring its field.
  const onClose = useEffectEvent(finish);
  useEffect(() => () => onClose(), []);

  return {
    field: {
      value: typing?.text ?? value,
      error: problemText(read?.issues?.[0].message),
      onChange: (text) => setTyping({ text, over: value }),
      onBlur: finish,
      onSubmitEditing: finish,
    },
    typed: read?.success ? read.output : undefined,
  };
}
