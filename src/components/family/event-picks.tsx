/** Which events a family link holds. Those to come are listed first, and past ones on request. */
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { CheckRow, SwitchRow } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import type { LinkForm } from '@/hooks/family/use-link-form';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatRange } from '@/lib/dates/format';
import { nearestFirst, pickEach } from '@/lib/family/share';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { familyWords } from '@/locales/family';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;

export function EventPicks({ form: { events, choice, change } }: { form: LinkForm }): ReactNode {
  const t = useWords(familyWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const [extra, setExtra] = useState(0);

  const coming = events.filter((event) => lastDay(event) >= today).length;
  const shown = nearestFirst(events, today).slice(0, Math.min(coming, FIRST_ROWS) + extra);
  const count = Math.min(events.length - shown.length, MORE_ROWS);
  const all = events.every(({ id }) => choice.picks[id]);
  const toggleAll = {
    label: t(all ? 'pickNone' : 'pickAll'),
    onPress: () => change({ picks: pickEach(events, () => !all) }),
  };

  return (
    <Section title={t('events')} link={events.length ? toggleAll : undefined}>
      <Card ruled>
        {!shown.length && (
          <Txt tone="faint" className="p-4">
            {t('noEvents')}
          </Txt>
        )}
        {shown.map((event) => (
          <CheckRow
            key={event.id}
            title={eventName(schedule, event)}
            detail={formatRange(event.start, lastDay(event), language, today)}
            value={Boolean(choice.picks[event.id])}
            onChange={(picked) => change({ picks: { ...choice.picks, [event.id]: picked } })}
          />
        ))}
        {count > 0 && (
          <Button
            kind="quiet"
            label={t(shown.length < coming ? 'moreEvents' : 'pastEvents', { count })}
            onPress={() => setExtra(extra + count)}
          />
        )}
        <SwitchRow
          title={t('newMeetings')}
          detail={t('newMeetings.detail')}
          value={choice.newMeetings}
          onChange={(newMeetings) => change({ newMeetings })}
        />
      </Card>
    </Section>
  );
}
