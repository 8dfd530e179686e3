/** Adds an event, on `?day=` if that is given, or edits the one named by `?id=`. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ChargeLine } from '@/components/leave/charge-line';
import { DrawFields } from '@/components/leave/draw-fields';
import { AudienceField } from '@/components/spaces/audience-field';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form';
import { Panes, Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useCharge } from '@/hooks/leave/use-charge';
import { useEventForm } from '@/hooks/schedule/use-event-form';
import { useEventById } from '@/hooks/schedule/use-events';
import { useCanEdit } from '@/hooks/spaces/use-space';
import { useSoldier, useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { type Day, isDay } from '@/lib/dates/day';
import { isFirstLeave, leaveFields } from '@/lib/schedule/draft';
import type { Serving } from '@/lib/schedule/entry';
import { isPass, MAX_EVENT_MEMO, MAX_EVENT_TITLE } from '@/lib/schedule/event';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { commonWords } from '@/locales/common';
import { eventWords } from '@/locales/event';

import { AudienceLine } from './audience-line';
import { ClashLine, ReplaceDialog } from './clashes';
import { RepeatField, ScopeField, StatusField, TimeFields, TypeField } from './event-fields';
import { MemoForm } from './memo-form';
import { RangePicker } from './range-picker';

interface EventFormProps {
  serving: Serving;
  event?: Occurrence;
  start?: Day;
}

function EventForm({ serving, event, start }: EventFormProps): ReactNode {
  const t = useWords(eventWords);
  const common = useWords(commonWords);
  const [whose] = useState(useWhose());
  const keepsBalance = useCanEdit(serving.soldier)('leave');
  const form = useEventForm(serving, event, start);
  const { control, draft, span } = form;
  const isLeave = draft.type === 'leave';
  const charge = useCharge(serving, event?.id, span && { ...span, ...leaveFields(draft, span) });
  const sharing = { soldierId: serving.soldier.id, type: draft.type };
  const footer = (
    <>
      <ClashLine form={form} plan={serving.plan} />
      {isLeave && keepsBalance && <ChargeLine charge={charge} first={isFirstLeave(draft)} />}
      <AudienceLine {...sharing} audience={form.audience} />
      <Button kind="main" label={common('save')} onPress={form.submit} />
    </>
  );

  return (
    <Screen wide eyebrow={whose} title={t(event ? 'editTitle' : 'newTitle')} footer={footer}>
      <Panes>
        <>
          {event?.seriesId !== undefined && <ScopeField form={form} />}
          <TypeField form={form} />
          <RangePicker form={form} />
        </>
        <>
          <FormText
            optional
            control={control}
            name="title"
            label={t('name')}
            placeholder={t(`example.${isLeave && form.offersFirst ? 'first' : draft.type}`)}
            limit={MAX_EVENT_TITLE}
          />
          <AudienceField
            {...sharing}
            event={event}
            value={form.audience}
            onChange={(audience) => form.change({ audience })}
          />
          {isLeave && <StatusField form={form} />}
          {isLeave && keepsBalance && <DrawFields form={form} charge={charge} />}
          {isPass(draft.type) && form.scope === 'onward' && <RepeatField form={form} />}
          <TimeFields form={form} />
          <FormText
            optional
            multiline
            control={control}
            name="memo"
            label={t('memo')}
            limit={MAX_EVENT_MEMO}
          />
          {event && (
            <Button
              kind="danger"
              icon="trash-outline"
              label={event.seriesId ? t(`delete.${form.scope}`) : common('delete')}
              onPress={form.remove}
            />
          )}
        </>
      </Panes>
      {form.question && <ReplaceDialog {...form.question} />}
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  const t = useWords(eventWords);
  const { id, day = '' } = useLocalSearchParams<{ id?: string; day?: string }>();
  // The form keeps what it opened on, whatever another window changes meanwhile.
  const [serving] = useState(useSoldier());
  const [event] = useState(useEventById(serving, id));
  const canEdit = useCanEdit(serving.soldier);
  const [readOnly] = useState(event && !canEdit(event));
  if (event && readOnly) return <MemoForm serving={serving} event={event} />;
  if (event || !id)
    return <EventForm serving={serving} event={event} start={isDay(day) ? day : undefined} />;
  return (
    <Screen title={t('editTitle')}>
      <Notice text={t('gone')} />
    </Screen>
  );
}
