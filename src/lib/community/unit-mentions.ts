/** Finds what looks like a unit's number, name or position, to point out before it is made public. */
const FORMATION =
  '(?:전투비행단|비행단|사단|여단|연대(?![기감])|대대(?![적로손])|중대(?![한하])|소대|군단|함대|전단(?!지)|전대|포대|소초|부대(?!\\s?찌개))';
const ARM =
  '(?:기계화보병|보병|기갑|포병|공병|기동|특공|공수특전|공수|해병|동원|방공|군수지원|수색|정비|통신)';
const NICKNAME =
  '(?:백골|맹호|이기자|백마|칠성|을지|열쇠|오뚜기|노도|승리|청성|전진|비룡|태풍|뇌종|율곡|백두산|화랑|불무리|결전|청룡|흑룡|번개|철벽|필승|충용|독수리)';
const GARRISON =
  '(?:철원|화천|양구|인제|원통|연천|파주|포천|고성|양주|가평|홍천|춘천|원주|속초|양양|강릉|삼척|동두천|의정부|김포|강화|평택|오산|서산|계룡|진해|포항|백령도|연평도)';
const POSTING = '(?:부대(?!\\s?찌개)|자대|주둔|배치|GOP|GP|초소)';

const PATTERNS = [
  // 3사단, 제22보병사단, 제1234부대
  `(?:제 ?)?\\d{1,4} ?${ARM}? ?${FORMATION}`,
  `${NICKNAME} ?(?:부대|사단|신교대)`,
  // 철원에 있는 부대, 자대가 강원도 화천
  `${GARRISON}[^\\n.!?]{0,8}?${POSTING}`,
  `${POSTING}[^\\n.!?]{0,10}?${GARRISON}`,
  '사서함 ?\\d{1,4}(?:-\\d{1,4})?호?',
  '\\d{2,3} ?GO?P\\b',
  // A latitude and longitude in Korea
  '\\b3[3-8]\\.\\d{2,15}[, ]{1,3}1(?:2[4-9]|3[01])\\.\\d{2,15}',
  '\\b\\d{1,4}(?:st|nd|rd|th) (?:[a-z]{3,12} ){0,2}?(?:division|brigade|regiment|battalion|company|platoon|corps|fleet|wing)\\b',
  '\\bunit #?\\d{3,4}\\b',
  '\\b(?:stationed|(?:unit|base) is) (?:in|at|near) [a-z-]{2,30}',
];
const MENTION = new RegExp(PATTERNS.join('|'), 'gi');

/** `unitMentions('3사단 22연대로 갔어요')` is `['3사단', '22연대']`. */
export function unitMentions(text: string): string[] {
  return [...new Set(text.normalize('NFKC').match(MENTION))];
}
