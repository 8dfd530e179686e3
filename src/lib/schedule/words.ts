/** The names of events and milestones, wherever they appear: screens, reminders and shared pages. */
import { defineWords, type WordKey } from '../words/define';
import type { Translate } from '../words/translate';
import type { SharedEvent } from './event';

export const scheduleWords = defineWords('schedule', {
  ko: {
    leave: '휴가',
    visit: '면회',
    overnight: '외박',
    daypass: '외출',
    training: '훈련',
    custom: '일정',
    plannedLeave: '휴가 계획',
    birthday: '생일',
    coupleDay: '기념일',
    stay: '{{nights}}박 {{count}}일',
    nthDay: '{{count}}일째',
    lunar: '음력 {{month}}월 {{date}}일',
    served: '{{event}} {{count}}일',
    halfway: '복무 절반',
    left: '{{event}} D-{{count}}',
    birthdayOf: '{{name}} 생일',
    birthdayOf_soldier: '내 생일',
    together: '만난 지 {{count}}일',
    anniversary: '만난 지 {{count}}주년',
    'brief.overnight': '외박',
    'brief.served': '{{count}}일째',
    'brief.halfway': '절반',
    'brief.left': 'D-{{count}}',
    'brief.together': '{{count}}일',
    'brief.anniversary': '{{count}}주년',
    leaveNow: '휴가 중',
    visitNow: '오늘 면회',
    overnightNow: '외박 중',
    daypassNow: '오늘 외출',
    nextMeetings: '다음에 만나는 날',
    nextMeetings_soldier: '다가오는 휴가와 면회',
    noMeetings: '아직 잡힌 날이 없어요',
    addMeeting: '휴가나 면회 날짜를 적어 보세요',
  },
  en: {
    leave: 'Leave',
    visit: 'Visit',
    overnight: 'Overnight pass',
    daypass: 'Day pass',
    training: 'Training',
    custom: 'Event',
    plannedLeave: 'Planned leave',
    birthday: 'Birthday',
    coupleDay: 'Couple',
    stay: '{{count}} days',
    nthDay: 'Day {{count}}',
    lunar: 'lunar {{month}}/{{date}}',
    served: 'Day {{count}} of service',
    halfway: 'Halfway there',
    left: '{{count}} days to go',
    birthdayOf: '{{name}}’s birthday',
    birthdayOf_soldier: 'My birthday',
    together: '{{count}} days together',
    anniversary_one: '{{count}} year together',
    anniversary_other: '{{count}} years together',
    'brief.overnight': 'Pass',
    'brief.served': 'Day {{count}}',
    'brief.halfway': 'Halfway',
    'brief.left': 'D-{{count}}',
    'brief.together': 'Day {{count}}',
    'brief.anniversary_one': '{{count}} year',
    'brief.anniversary_other': '{{count}} years',
    leaveNow: 'On leave',
    visitNow: 'Visit today',
    overnightNow: 'On a pass',
    daypassNow: 'Out today',
    nextMeetings: 'When you next meet',
    nextMeetings_soldier: 'Next leave and visits',
    noMeetings: 'Nothing planned yet',
    addMeeting: 'Add a leave or a visit',
  },
});

export type ScheduleTranslate = Translate<WordKey<typeof scheduleWords>>;

export function eventName(
  t: ScheduleTranslate,
  { title, type }: Pick<SharedEvent, 'title' | 'type'>
): string {
  return title || t(type);
}
