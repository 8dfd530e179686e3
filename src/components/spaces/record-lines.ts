/** A space's record in words, line by line, so that two states of it can be set side by side. */
import { formatDotted, formatRange } from '@/lib/dates/format';
import type { Calendar } from '@/lib/dates/parse-day';
import type { LeaveKind } from '@/lib/leave/grant';
import { timesText } from '@/lib/schedule/describe';
import { lastDay } from '@/lib/schedule/span';
import { eventName, scheduleWords } from '@/lib/schedule/words';
import { planService } from '@/lib/service';
import { endDateName, promotionName, serviceWords, startDateName } from '@/lib/service/words';
import type { Kind, RecordKinds } from '@/lib/spaces/records';
import type { Language } from '@/lib/words/define';
import { translator } from '@/lib/words/translate';
import { audienceWords } from '@/locales/audience';
import { changeWords } from '@/locales/changes';
import { leaveWords } from '@/locales/leave';
import { profileWords } from '@/locales/profile';

const wordsIn = (language: Language) => ({
  language,
  t: translator(changeWords, language),
  audience: translator(audienceWords, language),
  leave: translator(leaveWords, language),
  profile: translator(profileWords, language),
  schedule: translator(scheduleWords, language),
  service: translator(serviceWords, language),
});
type Wording = ReturnType<typeof wordsIn>;

/** By label. */
type Lines = Record<string, string | undefined>;

const listed = (...parts: unknown[]): string => parts.filter(Boolean).join(' · ');
const dotted = (day = ''): string => formatDotted(day);
const born = ({ profile }: Wording, day?: string, calendar?: Calendar): string =>
  listed(dotted(day), day && calendar === 'lunar' && profile('lunar'));

function factLines(him: RecordKinds['facts'], words: Wording): Lines {
  const { t, profile } = words;
  const hours = him.phoneHours && [him.phoneHours.workday, him.phoneHours.dayOff];
  const ticked = Object.values(him.checklist ?? {}).filter(Boolean).length;
  return {
    [profile('birthday')]: born(words, him.birthday, him.birthdayCalendar),
    [t('phoneHours')]: hours
      ?.map((each) => (each ? `${each.from}–${each.to}` : t('noPhone')))
      .join(' / '),
    [t('checklist')]: ticked ? t('ticked', { count: ticked }) : undefined,
  };
}

function soldierLines(him: RecordKinds['soldier'], words: Wording): Lines {
  const { t, profile, service } = words;
  const plan = planService(him);
  return {
    [t('name')]: him.name,
    [profile('category')]: listed(service(him.category), him.branch && service(him.branch)),
    [profile('ruleSet')]: listed(
      service(him.ruleSet),
      him.countFromEnlistment && profile('plainCount')
    ),
    [startDateName(service, him.category)]: dotted(him.enlistmentDate),
    [service('graduation')]: dotted(plan.training?.end),
    ...Object.fromEntries(
      plan.promotions.map(({ rank, date }) => [promotionName(service, rank), dotted(date)])
    ),
    [endDateName(service, him.category)]: dotted(plan.dischargeDate),
    ...factLines(him, words),
  };
}

function eventLines(event: RecordKinds['event'], words: Wording): Lines {
  const { t, audience, leave, schedule, language } = words;
  const { repeat, went, confirmed } = event;
  const status =
    went === undefined ? (confirmed ? 'confirmed' : 'planned') : went ? 'went' : 'missed';
  const draws = Object.entries(event.draws ?? {}).map(
    ([kind, count]) => `${leave(kind as LeaveKind)} ${leave('days', { count })}`
  );
  return {
    [t('title')]: event.title,
    [t('type')]: schedule(event.type),
    [t('days')]: formatRange(event.start, lastDay(event), language),
    [t('times')]: timesText(schedule, { ...event, id: '' }),
    [t('repeat')]: listed(
      repeat && schedule('everyWeeks', { count: repeat.weeks }),
      repeat?.until && t('repeat.until', { day: dotted(repeat.until) }),
      repeat?.skipped?.length && t('repeat.skipped', { count: repeat.skipped.length })
    ),
    [t('status')]: event.type === 'leave' ? t(`status.${status}`) : undefined,
    [t('draws')]: listed(...draws),
    [t('audience')]: audience(event.audience ?? 'self'),
  };
}

const LINES: { [Each in Kind]: (record: RecordKinds[Each], words: Wording) => Lines } = {
  soldier: soldierLines,
  facts: factLines,
  event: eventLines,
  couple: (dates, words) => ({
    [words.profile('anniversary')]: dotted(dates.anniversary),
    [words.t('partnerBirthday')]: born(words, dates.partnerBirthday, dates.partnerBirthdayCalendar),
  }),
  own: ({ nickname, version }, { profile }) => ({
    [profile('nickname')]: nickname,
    [profile('version')]: profile(`version.${version}`),
  }),
  grant: (grant, { t, leave }) => ({
    [t('title')]: grant.title,
    [t('type')]: leave(grant.kind),
    [t('length')]: leave('days', { count: grant.days }),
    [t('received')]: dotted(grant.received),
    [t('expires')]: dotted(grant.expires),
  }),
  memo: ({ memo }, { t }) => ({ [t('kind.memo')]: memo }),
  savings: (savings, { t }) => ({ [t('kind.savings')]: t('savings', { ...savings }) }),
  habits: () => ({}),
};

/** A record that is not there has no lines. */
export function recordLines(kind: Kind, record: object | null, language: Language): Lines {
  return record ? LINES[kind](record as never, wordsIn(language)) : {};
}

export interface Difference {
  label: string;
  one?: string;
  other?: string;
}

export function differences(
  kind: Kind,
  one: object | null,
  other: object | null,
  language: Language
): Difference[] {
  const [first, second] = [recordLines(kind, one, language), recordLines(kind, other, language)];
  return Object.keys({ ...first, ...second })
    .map((label) => ({ label, one: first[label] || undefined, other: second[label] || undefined }))
    .filter((line) => line.one !== line.other);
}

export function recordName(kind: Kind, record: object | null, language: Language): string {
  const { t, schedule } = wordsIn(language);
  return kind === 'event' && record
    ? eventName(schedule, record as RecordKinds['event'])
    : t(`kind.${kind}`);
}
