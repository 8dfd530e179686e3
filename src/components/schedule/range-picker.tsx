/** An event's dates: typed into their fields, or tapped on the one calendar under them. */
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';

import { TextField } from '@/components/ui/field';
import { type DayMarks, MonthGrid } from '@/components/ui/month-grid';
import { textColumn, Txt } from '@/components/ui/txt';
import type { Edge } from '@/hooks/schedule/use-date-range';
import type { EventForm } from '@/hooks/schedule/use-event-form';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useProblemText, useWords } from '@/hooks/use-words';
import { type Day, dayParts } from '@/lib/dates/day';
import { formatDay } from '@/lib/dates/format';
import { stayText } from '@/lib/schedule/describe';
import { isAway, isOneDay } from '@/lib/schedule/event';
import { holidaysOf } from '@/lib/schedule/holidays';
import { scheduleWords } from '@/lib/schedule/words';
import { eventWords } from '@/locales/event';

function useEdgeLabel({ draft: { type } }: EventForm): (edge: Edge) => string {
  const t = useWords(eventWords);
  return (edge) => t(isOneDay(type) ? 'day' : isAway(type) ? `away.${edge}` : edge);
}

function EdgeField({ form, edge }: { form: EventForm; edge: Edge }): ReactNode {
  const t = useWords(eventWords);
  const language = useLanguage();
  const problemText = useProblemText(eventWords);
  const labelOf = useEdgeLabel(form);
  const { control, range, draft } = form;
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control, name: edge });
  const code = fieldState.error?.message;
  const day = range[edge];
  const unread = edge === 'end' && draft.type === 'overnight' ? 'overnight' : edge;

  return (
    <View style={textColumn(140)}>
      <TextField
        ref={ref}
        label={labelOf(edge)}
        placeholder={t(`example.${edge}`)}
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChange={(text) => range.type(edge, text)}
        onFocus={() => range.aimAt(edge)}
        hint={day ? formatDay(day, language) : t(`hint.${unread}`)}
        error={problemText(code === 'endBeforeStart' && isAway(draft.type) ? `away.${code}` : code)}
      />
    </View>
  );
}

export function RangePicker({ form }: { form: EventForm }): ReactNode {
  const t = useWords(eventWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const labelOf = useEdgeLabel(form);
  const { range, span, draft } = form;
  const oneDay = isOneDay(draft.type);
  // The calendar follows the start, and stays where it was turned to for as long as that stands.
  const [turned, setTurned] = useState<{ month: Day; start?: Day }>();
  const month = turned && turned.start === range.start ? turned.month : (range.start ?? today);
  const holidays = holidaysOf(dayParts(month).year, language);
  const stay = span && stayText(schedule, span);
  const asks =
    (range.picking === 'end' || !stay) &&
    t(`pick.${range.picking}`, { label: labelOf(range.picking) });

  function marksOf(day: Day): DayMarks | undefined {
    const holiday = holidays?.find(({ start }) => start === day);
    return holiday && { tone: 'danger', spoken: holiday.name };
  }

  function pick(day: Day): void {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    range.pick(day);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-3">
        <EdgeField form={form} edge="start" />
        {!oneDay && <EdgeField form={form} edge="end" />}
      </View>
      <View className="border border-rule bg-card px-1 pb-1">
        <MonthGrid
          month={month}
          onMonthChange={(next) => setTurned({ month: next, start: range.start })}
          today={today}
          selected={range.start}
          until={span?.end}
          onSelect={pick}
          marksOf={marksOf}
        />
        {!oneDay && (
          <Txt kind="label" aria-live="polite" className="py-1 text-center">
            {[stay, asks].filter(Boolean).join(' · ')}
          </Txt>
        )}
      </View>
    </View>
  );
}
