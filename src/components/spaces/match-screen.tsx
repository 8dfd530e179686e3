/** A space has arrived, and this device has soldiers whom it may be about. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { CheckRow } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Empty, Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { type Match, SOMEONE_NEW, useMatch } from '@/hooks/spaces/use-match';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { formatDotted, formatRange } from '@/lib/dates/format';
import type { ScheduleEvent } from '@/lib/schedule/event';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { serviceWords, startDateName } from '@/lib/service/words';
import { AUDIENCES } from '@/lib/spaces/audience';
import { isOwner } from '@/lib/spaces/roster';
import type { Space } from '@/lib/spaces/state';
import { commonWords } from '@/locales/common';
import { joinWords } from '@/locales/join';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { AskCard } from './ask-card';
import { ChangeLines } from './comparison';
import { CountdownPreview } from './countdown-preview';
import { DifferingDates } from './differing-dates';
import { Disclosure } from './disclosure';
import { EventPicks } from './event-picks';

function OwnFacts({ facts, canShareFacts, shareFacts, setShareFacts }: Match): ReactNode {
  const t = useWords(joinWords);
  if (!facts) return null;
  return (
    <Section title={t('match.facts')}>
      <Card>
        <ChangeLines kind="facts" before={null} after={facts} />
      </Card>
      {canShareFacts && (
        <Card ruled>
          <CheckRow title={t('match.facts.share')} value={shareFacts} onChange={setShareFacts} />
        </Card>
      )}
      {!shareFacts && <Txt kind="caption">{t('match.facts.kept')}</Txt>}
    </Section>
  );
}

function LookAlikes({ lookAlikes, setSame }: Match): ReactNode {
  const t = useWords(joinWords);
  const schedule = useWords(scheduleWords);
  const language = useLanguage();
  const today = useToday();
  const described = (event: ScheduleEvent): string =>
    `${eventName(schedule, event)} · ${formatRange(event.start, lastDay(event), language, today)}`;
  if (!lookAlikes.length) return null;
  return (
    <Section title={t('match.lookAlikes')}>
      <Card ruled>
        {lookAlikes.map(({ theirs, ours, same }) => (
          <CheckRow
            key={ours.id}
            title={described(theirs)}
            detail={t('match.mine', { event: described(ours) })}
            value={same}
            onChange={(isSame) => setSame(ours.id, isSame)}
          />
        ))}
      </Card>
      <Txt kind="caption">{t('match.lookAlikes.hint')}</Txt>
    </Section>
  );
}

function FormerSpace({ former, linkPreview, keepLink, setKeepLink }: Match): ReactNode {
  const t = useWords(joinWords);
  if (!former) return null;
  if (!isOwner(former)) return <Notice kind="warning" text={t('match.former.member')} />;
  const linkEnds = former.link.open && !linkPreview ? ` ${t('match.linkEnds')}` : '';
  return (
    <>
      <Notice kind="warning" text={t('match.former.owner') + linkEnds} />
      {linkPreview && (
        <Card ruled>
          <CheckRow
            title={t('match.keepLink')}
            detail={t('match.keepLink.detail')}
            value={keepLink}
            onChange={setKeepLink}
          />
        </Card>
      )}
      {linkPreview && keepLink && <CountdownPreview countdown={linkPreview} />}
    </>
  );
}

function MatchForm({ space }: { space: Space }): ReactNode {
  const t = useWords(joinWords);
  const service = useWords(serviceWords);
  const match = useMatch(space);
  const { him, candidates, choice, chosen } = match;
  if (!him) return <NothingToMatch />;
  const question = t('match.which', { name: him.nickname });
  const entry = `${startDateName(service, him.category)} ${formatDotted(him.enlistmentDate)}`;

  return (
    <Screen
      title={t('match.title')}
      footer={
        <Button
          kind="main"
          label={t('match.submit')}
          disabled={choice === undefined}
          onPress={match.submit}
        />
      }>
      <AskCard title={question} detail={`${service(him.category)} · ${entry}`}>
        <Choices
          fill
          label={question}
          options={[
            ...candidates.map(({ id, nickname }) => ({ value: id, label: nickname })),
            { value: SOMEONE_NEW, label: t('match.new') },
          ]}
          value={choice}
          onChange={match.choose}
        />
        {chosen && <Txt kind="caption">{t('match.keeps')}</Txt>}
      </AskCard>
      {chosen && (
        <>
          <FormerSpace {...match} />
          <DifferingDates own={chosen} shared={him} />
          <OwnFacts {...match} />
          <LookAlikes {...match} />
          {AUDIENCES.map((audience) => (
            <EventPicks
              key={audience}
              events={match.own.filter((event) => event.audience === audience)}
              audience={audience}
              picks={match.picks}
              onChange={match.setPicks}
            />
          ))}
          <Disclosure role={match.role} />
        </>
      )}
    </Screen>
  );
}

function NothingToMatch(): ReactNode {
  const t = useWords(joinWords);
  const common = useWords(commonWords);
  const action = { label: common('goHome'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={t('match.title')}>
      <Empty icon="people-outline" title={t('match.none')} action={action} />
    </Screen>
  );
}

export function MatchScreen(): ReactNode {
  const space = useAppSelector(selectOwnSpaces).find(({ soldierId }) => soldierId === null);
  return space ? <MatchForm key={space.id} space={space} /> : <NothingToMatch />;
}
