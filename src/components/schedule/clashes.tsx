/** Names what an event's dates run into, and asks about leave on the same days when it is saved. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Txt } from '@/components/ui/txt';
import type { EventForm } from '@/hooks/schedule/use-event-form';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDotted, formatRange } from '@/lib/dates/format';
import { outsideService } from '@/lib/schedule/clashes';
import type { Occurrence } from '@/lib/schedule/occurrences';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import type { ServicePlan } from '@/lib/service';
import { eventWords } from '@/locales/event';

import { SaveNote } from './save-note';

const MOST_NAMED = 2;

function useNames(events: readonly Occurrence[]): string {
  const t = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const names = events
    .slice(0, MOST_NAMED)
    .map(
      (each) => `‘${eventName(t, each)}’ ${formatRange(each.start, lastDay(each), language, today)}`
    )
    .join(', ');
  const count = events.length - MOST_NAMED;
  return count > 0 ? t('andMore', { names, count }) : names;
}

export function ClashLine({ form, plan }: { form: EventForm; plan: ServicePlan }): ReactNode {
  const t = useWords(eventWords);
  const names = useNames(form.clashes);
  const { span, draft } = form;
  const side = span && outsideService({ ...span, type: draft.type }, plan);
  const day = formatDotted(side === 'before' ? plan.enlistmentDate : plan.dischargeDate);
  const text = [
    names && t('clash', { names }),
    side && t(`outside.${side}`, { day }),
    side && draft.type === 'leave' && t('outside.free'),
  ]
    .filter(Boolean)
    .join(' ');
  return text ? <SaveNote text={text} /> : null;
}

export function ReplaceDialog({
  leaves,
  answer,
  dismiss,
}: NonNullable<EventForm['question']>): ReactNode {
  const t = useWords(eventWords);
  return (
    <Dialog title={t('replace.title')} onClose={dismiss}>
      <Txt kind="strong">{useNames(leaves)}</Txt>
      <Txt>{t('replace.message')}</Txt>
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={t('replace.keep')} onPress={() => answer(false)} />
        <Button className="grow" kind="main" label={t('replace')} onPress={() => answer(true)} />
      </View>
    </Dialog>
  );
}
