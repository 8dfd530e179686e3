/** The steps from the first day to the last, and what the other rule set would give. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Section } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import type { PlannedSoldier } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import { type Day, daysBetween, plusDays, plusMonths } from '@/lib/dates/day';
import { formatDotted } from '@/lib/dates/format';
import { planService } from '@/lib/service';
import { serviceWords, startDateName } from '@/lib/service/words';
import { explainWords } from '@/locales/explain';

function Step({ title, why, day }: { title: string; why: string; day?: Day }): ReactNode {
  return (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Txt kind="prose" className="shrink">
          {title}
        </Txt>
        {day && <Txt kind="number">{formatDotted(day)}</Txt>}
      </View>
      <Txt kind="caption">{why}</Txt>
    </View>
  );
}

export function Working({ soldier, plan }: PlannedSoldier): ReactNode {
  const t = useWords(explainWords);
  const service = useWords(serviceWords);
  const { enlistmentDate, dischargeDate, term } = plan;
  const { era, daysOff, fullEnd, extension } = term;
  const months = service('months', { count: term.months });
  const otherRules = soldier.ruleSet === 'current' ? 'legacy' : 'current';
  const otherEnd = planService({ ...soldier, ruleSet: otherRules }).term.end;
  const whyCut = era.cutEvery
    ? t('cutPhased', {
        from: formatDotted(era.from),
        first: era.firstCut ?? 1,
        every: era.cutEvery,
      })
    : era.fallsTo && t('cutBounded', { months: era.months, fallsTo: era.fallsTo });

  function compared(day: Day): string {
    const days = daysBetween(term.end, day);
    return days === 0 ? t('same') : t(days > 0 ? 'later' : 'sooner', { count: Math.abs(days) });
  }

  return (
    <>
      <Section title={t('working')}>
        <Card ruled>
          <Step
            title={startDateName(service, plan.category)}
            why={t('dayOne')}
            day={enlistmentDate}
          />
          <Step
            title={t('term', { months })}
            why={t(
              fullEnd === plusMonths(enlistmentDate, term.months) ? 'termMonthEnd' : 'termEve',
              { months }
            )}
            day={fullEnd}
          />
          {whyCut ? (
            <Step
              title={t('cut', { count: daysOff })}
              why={whyCut}
              day={plusDays(fullEnd, -daysOff)}
            />
          ) : (
            <Step title={t('noCut')} why={t(`noCut.${soldier.ruleSet}`)} />
          )}
          {extension && (
            <Step
              title={t('extension', { months: service('months', { count: extension.months }) })}
              why={t('extension.detail')}
              day={term.end}
            />
          )}
          {plan.dischargeAdjusted && (
            <Step title={t('override')} why={compared(dischargeDate)} day={dischargeDate} />
          )}
        </Card>
      </Section>
      <Section title={t('otherRules')}>
        <Card ruled>
          <Step title={service(otherRules)} why={compared(otherEnd)} day={otherEnd} />
        </Card>
      </Section>
    </>
  );
}
