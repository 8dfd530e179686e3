/** Finds what should not be made public, to point it out before it is posted. */
import { unitMentions } from './unit-mentions';

// 010-1234-5678, 01012345678, +82 10 1234 5678, 031)123-4567
const PHONE =
  /(?<![\d.-])(?:\+82[ .-]?0?|0)(?:1[016-9]|2|[3-6][1-5]|70)[ .)-]{0,3}\d{3,4}[ .-]{0,3}\d{4}(?!\d)/g;

// The year of entry, then eight digits for a conscript, six for an NCO and five for an officer.
const SERVICE_NUMBER =
  /(?<![\d+-])\d{2} ?- ?(?:\d{8}|\d{5,6})(?![\d원])|(?<=(?:군번|service number)\D{0,5})\d{2} ?\d{5,8}/gi;

const EXERCISE = `(?:${[
  '혹한기|유격|호국|행군|사격|출항|작전|훈련(?!소|병|생|단| ?수료)',
  '\\b(?:KCTC|ATT|RCT|UFS|FTX|exercises?|drills?|man(?:oeuvre|euver)s|field training)\\b',
].join('|')})`;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const DATE = `(?:${[
  '\\d{1,2}월 ?\\d{1,2}일?',
  '(?<![\\d.])(?:\\d{4}[./-])?(?:0?[1-9]|1[0-2])[./-][0-3]?\\d(?![\\d%k]| ?(?:시간|배|주|개월))',
  '(?<!\\d)\\d{1,2}일 ?(?:부터|까지|~)',
  '(?:다음|이번|담) ?주|내일|모레|[월화수목금토일]요일',
  `\\b(?:${MONTH} \\d{1,2}|\\d{1,2}(?:st|nd|rd|th)? ${MONTH}\\b|tomorrow|(?:next|this) week)`,
  '\\b(?:mon|tues|wednes|thurs|fri|satur|sun)day',
].join('|')})`;
const NEAR = '[^\\n.!?]{0,16}?';
const EXERCISE_DATE = new RegExp(`${EXERCISE}${NEAR}${DATE}|${DATE}${NEAR}${EXERCISE}`, 'gi');

export interface Finding {
  kind: 'unit' | 'phone' | 'serviceNumber' | 'exercise';
  found: string[];
}

/** `findSensitive('010-1234-5678로 연락 주세요')` is `[{ kind: 'phone', found: ['010-1234-5678'] }]`. */
export function findSensitive(text: string): Finding[] {
  const plain = text.normalize('NFKC');
  const matches = (pattern: RegExp): string[] => [...new Set(plain.match(pattern))];
  const findings: Finding[] = [
    { kind: 'unit', found: unitMentions(text) },
    { kind: 'phone', found: matches(PHONE) },
    { kind: 'serviceNumber', found: matches(SERVICE_NUMBER) },
    { kind: 'exercise', found: matches(EXERCISE_DATE) },
  ];
  return findings.filter(({ found }) => found.length > 0);
}
