/** Turns reminders on, chooses them, and shows them as they will read. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Section } from '@/components/ui/card';
import { CheckRow, SwitchRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { Empty, Notice } from '@/components/ui/states';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useSpace } from '@/hooks/spaces/use-space';
import { useDevice } from '@/hooks/use-device';
import { useSettingsAction } from '@/hooks/use-permission';
import { useSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { LEAD_DAYS, TOPICS } from '@/lib/reminders/choices';
import { remindersWords } from '@/locales/reminders';
import { togetherWords } from '@/locales/together';

import { ReminderPreview } from './reminder-preview';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface ChecklistProps<Value> {
  title: string;
  all: readonly Value[];
  chosen: readonly Value[];
  nameOf: (value: Value) => string;
  onChange: (chosen: Value[]) => unknown;
}

function Checklist<Value extends string | number>({
  title,
  all,
  chosen,
  nameOf,
  onChange,
}: ChecklistProps<Value>): ReactNode {
  return (
    <Section title={title}>
      <Card ruled>
        {all.map((value) => (
          <CheckRow
            key={value}
            title={nameOf(value)}
            value={chosen.includes(value)}
            onChange={(on) =>
              onChange(all.filter((each) => (each === value ? on : chosen.includes(each))))
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function ReminderSettings(): ReactNode {
  const t = useWords(remindersWords);
  const toSettings = useSettingsAction();
  const { on, blocked, choices, next, turn, change } = useReminders();
  const hourName = (hour: number): string => t(hour < 12 ? 'am' : 'pm', { hour: hour % 12 || 12 });

  return (
    <>
      <Card ruled>
        <SwitchRow title={t('switch')} detail={t('switchDetail')} value={on} onChange={turn} />
      </Card>
      {blocked && <Notice kind="warning" text={t('blocked')} action={toSettings} />}
      {on ? (
        <>
          <Checklist
            title={t('topics')}
            all={TOPICS}
            chosen={choices.topics}
            nameOf={(topic) => t(`topic.${topic}`)}
            onChange={(topics) => change({ topics })}
          />
          <Checklist
            title={t('leads')}
            all={LEAD_DAYS}
            chosen={choices.leadDays}
            nameOf={(days) => t(`lead.${days}`)}
            onChange={(leadDays) => change({ leadDays })}
          />
          <Select
            label={t('hour')}
            hint={t('hourHint')}
            options={HOURS.map((hour) => ({ value: String(hour), label: hourName(hour) }))}
            value={String(choices.hour)}
            onChange={(hour) => change({ hour: Number(hour) })}
          />
          <Section title={t('next')}>
            <ReminderPreview reminders={next} />
          </Section>
        </>
      ) : (
        <Empty icon="notifications-outline" title={t('off')} message={t('intro')} />
      )}
    </>
  );
}

/** The shortest way for these dates to reach a phone, which can remind. */
function OnThePhone(): ReactNode {
  const t = useWords(remindersWords);
  const keep = { label: useWords(togetherWords)('keep'), onPress: () => router.push('/keep') };
  const { soldier } = useSoldier();
  const outsideSpace = soldier.followedToken ? 'followed' : 'here';
  const where = useSpace(soldier.id) ? 'kept' : outsideSpace;
  return (
    <Empty
      icon="phone-portrait-outline"
      title={t('browser')}
      message={t(`browser.${where}`)}
      action={where === 'here' ? keep : undefined}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const t = useWords(remindersWords);
  const { canSchedule } = useDevice().notifications;
  return <Screen title={t('title')}>{canSchedule ? <ReminderSettings /> : <OnThePhone />}</Screen>;
}
