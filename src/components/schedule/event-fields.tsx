/** The fields of the event form, which follow the kind of event. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormText } from '@/components/ui/form';
import { Select } from '@/components/ui/select';
import { textColumn } from '@/components/ui/txt';
import type { EventForm } from '@/hooks/schedule/use-event-form';
import { useWords } from '@/hooks/use-words';
import { SCOPES } from '@/lib/schedule/changes';
import { hasBegun } from '@/lib/schedule/draft';
import { EVENT_TYPES, isAway, MAX_REPEAT_WEEKS } from '@/lib/schedule/event';
import { scheduleWords } from '@/lib/schedule/words';
import { eventWords } from '@/locales/event';

interface FormProps {
  form: EventForm;
}

export function TypeField({ form: { draft, change } }: FormProps): ReactNode {
  const t = useWords(eventWords);
  const schedule = useWords(scheduleWords);
  return (
    <Choices
      fill
      label={t('type')}
      options={EVENT_TYPES.map((value) => ({
        value,
        label: value === 'custom' ? t('custom') : schedule(value),
      }))}
      value={draft.type}
      onChange={(type) => change({ type })}
    />
  );
}

export function ScopeField({ form: { scope, setScope } }: FormProps): ReactNode {
  const t = useWords(eventWords);
  const options = SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }));
  return (
    <Field label={t('scope')}>
      <Choices fill label={t('scope')} options={options} value={scope} onChange={setScope} />
    </Field>
  );
}

interface EitherProps {
  label: string;
  /** For false and for true. */
  answers: [string, string];
  value: boolean | null;
  onChange: (value: boolean) => void;
}

function Either({ label, answers, value, onChange }: EitherProps): ReactNode {
  return (
    <Field label={label}>
      <Choices
        fill
        label={label}
        options={answers.map((answer, index) => ({ value: index, label: answer }))}
        value={value === null ? undefined : Number(value)}
        onChange={(index) => onChange(index === 1)}
      />
    </Field>
  );
}

/** Planned or confirmed, and from a leave's first day on, whether he went. */
export function StatusField({ form: { draft, span, change } }: FormProps): ReactNode {
  const t = useWords(eventWords);
  return span && hasBegun(draft, span) ? (
    <Either
      label={t('status')}
      answers={[t('missed'), t('went')]}
      value={draft.went ?? (draft.confirmed || null)}
      onChange={(went) => change({ went })}
    />
  ) : (
    <Either
      label={t('status')}
      answers={[t('planned'), t('confirmed')]}
      value={draft.confirmed}
      onChange={(confirmed) => change({ confirmed })}
    />
  );
}

export function TimeFields({ form: { control, draft } }: FormProps): ReactNode {
  const t = useWords(eventWords);
  return (
    <View className="flex-row flex-wrap gap-3">
      {(['startTime', 'endTime'] as const).map((name) => (
        <View key={name} style={textColumn(140)}>
          <FormText
            optional
            control={control}
            name={name}
            label={t(isAway(draft.type) ? `away.${name}` : name)}
            placeholder={t(`example.${name}`)}
            autoCorrect={false}
            problems={eventWords}
          />
        </View>
      ))}
    </View>
  );
}

export function RepeatField({ form: { draft, change } }: FormProps): ReactNode {
  const t = useWords(eventWords);
  const schedule = useWords(scheduleWords);
  const options = Array.from({ length: MAX_REPEAT_WEEKS + 1 }, (_, count) => ({
    value: String(count),
    label: count ? schedule('everyWeeks', { count }) : t('repeat.never'),
  }));
  return (
    <Select
      label={t('repeat')}
      hint={t('repeat.hint')}
      options={options}
      value={String(draft.repeat?.weeks ?? 0)}
      onChange={(weeks) => change({ repeat: +weeks ? { ...draft.repeat, weeks: +weeks } : null })}
    />
  );
}
