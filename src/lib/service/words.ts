/** The names of categories and ranks, and each category's words for its start and end. */
import { defineWords, type WordKey } from '../words/define';
import type { Translate } from '../words/translate';
import { endKey, startKey } from './categories';
import { type Category, placeOf, type Rank } from './terms';

export { endKey, startKey };

export const serviceWords = defineWords('service', {
  ko: {
    army: '육군',
    navy: '해군',
    air_force: '공군',
    marines: '해병대',
    social: '사회복무요원',
    katusa: '카투사',
    fulltime_reserve: '상근예비역',
    special_forces: '특전병',
    military_police: '군사경찰',
    industrial_active: '산업기능요원(현역)',
    industrial_supplementary: '산업기능요원(보충역)',
    researcher: '전문연구요원',
    public_health_doctor: '공중보건의',
    arts_sports: '예술체육요원',
    alternative: '대체복무요원',
    short_term_nco: '단기부사관',
    paid_volunteer: '임기제부사관(전문하사)',
    rotc: '학군장교(ROTC)',
    graduate_officer: '학사장교',
    third_academy: '3사관학교',
    service_academy: '사관학교',
    police: '의무경찰',
    riot_police: '전투경찰',
    coast_guard: '해양의무경찰',
    firefighter: '의무소방',
    custom: '기타 복무',

    private: '이병',
    private_first_class: '일병',
    corporal: '상병',
    sergeant: '병장',
    police_1: '이경',
    police_2: '일경',
    police_3: '상경',
    police_4: '수경',
    fire_1: '이방',
    fire_2: '일방',
    fire_3: '상방',
    fire_4: '수방',
    grade_1: '1등급',
    grade_2: '2등급',
    grade_3: '3등급',
    grade_4: '4등급',
    staff_sergeant: '하사',
    sergeant_first_class: '중사',
    second_lieutenant: '소위',
    first_lieutenant: '중위',
    captain: '대위',

    enlistment: '입대',
    callUp: '소집',
    commission: '임관',
    assignment: '편입',
    discharge: '전역',
    release: '소집해제',
    completion: '복무만료',
    dischargeDone: '전역했어요',
    releaseDone: '소집해제됐어요',
    completionDone: '복무를 마쳤어요',
    dateOf: '{{event}}일',
    promotion: '{{rank}} 진급',
    gradeRise: '보수 {{rank}}',
    appointment: '{{rank}} 임관',
    payStep: '{{rank}} {{step}}호봉',
    months: '{{count}}개월',
    earliest: '빨라도',
    adjusted: '조정됨',
    estimate: '추정',
    current: '현행 기준',
    legacy: '2018년 단축 전 기준',
  },
  en: {
    army: 'Army',
    navy: 'Navy',
    air_force: 'Air Force',
    marines: 'Marines',
    social: 'Social service',
    katusa: 'KATUSA',
    fulltime_reserve: 'Full-time reserve',
    special_forces: 'Special forces',
    military_police: 'Military police',
    industrial_active: 'Industrial service (active)',
    industrial_supplementary: 'Industrial service (supplementary)',
    researcher: 'Research service',
    public_health_doctor: 'Public health doctor',
    arts_sports: 'Arts and sports service',
    alternative: 'Alternative service',
    short_term_nco: 'Short-term NCO',
    paid_volunteer: 'Paid volunteer NCO',
    rotc: 'ROTC officer',
    graduate_officer: 'Graduate officer',
    third_academy: 'Third Military Academy',
    service_academy: 'Service academy',
    police: 'Conscripted police',
    riot_police: 'Riot police',
    coast_guard: 'Coast guard',
    firefighter: 'Conscripted firefighter',
    custom: 'Custom term',

    private: 'Private',
    private_first_class: 'Private First Class',
    corporal: 'Corporal',
    sergeant: 'Sergeant',
    police_1: 'Police Private',
    police_2: 'Police PFC',
    police_3: 'Police Corporal',
    police_4: 'Police Sergeant',
    fire_1: 'Fire Private',
    fire_2: 'Fire PFC',
    fire_3: 'Fire Corporal',
    fire_4: 'Fire Sergeant',
    grade_1: 'Grade 1',
    grade_2: 'Grade 2',
    grade_3: 'Grade 3',
    grade_4: 'Grade 4',
    staff_sergeant: 'Staff Sergeant',
    sergeant_first_class: 'Sergeant First Class',
    second_lieutenant: 'Second Lieutenant',
    first_lieutenant: 'First Lieutenant',
    captain: 'Captain',

    enlistment: 'Enlistment',
    callUp: 'Call-up',
    commission: 'Commissioning',
    assignment: 'Assignment',
    discharge: 'Discharge',
    release: 'Release',
    completion: 'Completion',
    dischargeDone: 'Discharged',
    releaseDone: 'Released',
    completionDone: 'Service completed',
    dateOf: '{{event}} date',
    promotion: 'Promotion to {{rank}}',
    gradeRise: '{{rank}} pay',
    appointment: 'Appointment as {{rank}}',
    payStep: '{{rank}}, step {{step}}',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    earliest: 'At the earliest',
    adjusted: 'Adjusted',
    estimate: 'Estimate',
    current: 'Current rules',
    legacy: 'Rules before the 2018 cut',
  },
});

export type ServiceTranslate = Translate<WordKey<typeof serviceWords>>;

/** `병장 진급`, `보수 3등급` or `하사 임관` */
export function promotionName(t: ServiceTranslate, rank: Rank): string {
  const rise = placeOf(rank).ladder === 'grade' ? 'gradeRise' : 'promotion';
  return t(rank === 'staff_sergeant' ? 'appointment' : rise, { rank: t(rank) });
}

/** `입대일`, `소집일`, `임관일` or `편입일` */
export function startDateName(t: ServiceTranslate, category: Category): string {
  return t('dateOf', { event: t(startKey(category)) });
}

/** `전역일`, `소집해제일` or `복무만료일` */
export function endDateName(t: ServiceTranslate, category: Category): string {
  return t('dateOf', { event: t(endKey(category)) });
}
