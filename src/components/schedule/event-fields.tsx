/** The fields of the event form, which follow the kind of event. */
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { DrawFields } from '@/components/leave/draw-fields';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormDate, FormText } from '@/components/ui/form';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDay } from '@/lib/dates/format';
import { stayText } from '@/lib/schedule/describe';
import { type EventDetails, type EventDraft, readSpan } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import { EVENT_TYPES, MAX_EVENT_MEMO, MAX_EVENT_TITLE } from '@/lib/schedule/event';
import { scheduleWords } from '@/lib/schedule/words';
import { eventWords } from '@/locales/event';

interface EventFieldsProps {
  control: Control<EventDraft, unknown, EventDetails>;
  serving: Serving;
  id: string;
}

export function EventFields({ control, serving, id }: EventFieldsProps): ReactNode {
  const t = useWords(eventWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const type = useController({ control, name: 'type' }).field;
  const confirmed = useController({ control, name: 'confirmed' }).field;
  const shares = useController({ control, name: 'shares' }).field;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const span = readSpan({ type: type.value, start, end });
  // An end that was typed stays in sight, even for a kind that is over in a day.
  const oneDay = (type.value === 'visit' || type.value === 'daypass') && !end;

  function endHint(): string | undefined {
    if (!end) return t(type.value === 'overnight' ? 'overnightHint' : 'endHint');
    const stay = span && stayText(schedule, span);
    return span?.end && stay && `${formatDay(span.end, language)} · ${stay}`;
  }

  return (
    <>
      <Field label={t('type')}>
        <Choices
          fill
          label={t('type')}
          options={EVENT_TYPES.map((value) => ({
            value,
            label: value === 'custom' ? t('custom') : schedule(value),
          }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <FormDate control={control} name="start" label={t(oneDay ? 'day' : 'start')} />
      {!oneDay && (
        <FormDate
          optional
          control={control}
          name="end"
          label={t('end')}
          hint={endHint()}
          opensAt={readSpan({ type: type.value, start, end: '' })?.start}
          problems={eventWords}
        />
      )}
      <FormText
        optional
        control={control}
        name="title"
        label={t('name')}
        placeholder={t(`example.${type.value}`)}
        limit={MAX_EVENT_TITLE}
      />
      {type.value === 'leave' && (
        <Field label={t('status')}>
          <Choices
            fill
            label={t('status')}
            options={(['planned', 'confirmed'] as const).map((value) => ({
              value,
              label: t(value),
            }))}
            value={confirmed.value ? 'confirmed' : 'planned'}
            onChange={(status) => confirmed.onChange(status === 'confirmed')}
          />
        </Field>
      )}
      {type.value === 'leave' && span && (
        <DrawFields {...{ serving, id, span }} shares={shares.value} onChange={shares.onChange} />
      )}
      <FormText
        optional
        multiline
        control={control}
        name="memo"
        label={t('memo')}
        limit={MAX_EVENT_MEMO}
      />
    </>
  );
}
