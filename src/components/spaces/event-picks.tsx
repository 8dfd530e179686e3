/** Which of the user's events more people may see. Those to come are first, past ones on request. */
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatRange } from '@/lib/dates/format';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import type { Audience } from '@/lib/spaces/audience';
import { disclosureWords } from '@/locales/disclosure';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;

interface EventPicksProps {
  /** In order. */
  events: readonly ScheduleEvent[];
  audience: Audience;
  picks: readonly string[];
  onChange: (ids: string[]) => void;
}

export function EventPicks({ events, audience, picks, onChange }: EventPicksProps): ReactNode {
  const t = useWords(disclosureWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const [extra, setExtra] = useState(0);
  if (!events.length || audience === 'self') return null;

  const isComing = (event: ScheduleEvent): boolean => lastDay(event) >= today || !!event.repeat;
  const coming = events.filter(isComing);
  const past = events.filter((event) => !isComing(event)).reverse();
  const shown = [...coming, ...past].slice(0, Math.min(coming.length, FIRST_ROWS) + extra);
  const count = Math.min(events.length - shown.length, MORE_ROWS);
  // Only what is in sight, so that nothing is shared unseen.
  const all = shown.every(({ id }) => picks.includes(id));
  const toggleAll = {
    label: t(all ? 'pickNone' : 'pickAll'),
    onPress: () => onChange(all ? [] : shown.map(({ id }) => id)),
  };

  return (
    <Section title={t(`picks.${audience}`)} link={shown.length > 1 ? toggleAll : undefined}>
      <Card ruled>
        {shown.map(({ id, ...event }) => (
          <CheckRow
            key={id}
            title={eventName(schedule, event)}
            detail={formatRange(event.start, lastDay(event), language, today)}
            value={picks.includes(id)}
            onChange={(picked) =>
              onChange(picked ? [...picks, id] : picks.filter((each) => each !== id))
            }
          />
        ))}
        {count > 0 && (
          <Button
            kind="quiet"
            label={t(shown.length < coming.length ? 'moreEvents' : 'pastEvents', { count })}
            onPress={() => setExtra(extra + count)}
          />
        )}
      </Card>
      <Txt kind="caption">{t('picks.hint')}</Txt>
    </Section>
  );
}
