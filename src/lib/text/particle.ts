/** The Korean particle that fits a name, also when the name ends in a digit, a letter or an emoji. */

/** After a consonant, and after a vowel. */
const PAIRS = {
  을: ['을', '를'],
  이: ['이', '가'],
  은: ['은', '는'],
  와: ['과', '와'],
  으로: ['으로', '로'],
} as const;
export type Particle = keyof typeof PAIRS;
export const PARTICLES = Object.keys(PAIRS) as Particle[];

const DIGIT_READINGS = '영일이삼사오육칠팔구';

/** A syllable that ends in the same sound as `word` does when it is read aloud. */
function lastSound(word: string): string {
  const spoken = word
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^가-힣a-z0-9]/g, '');
  const last = spoken.slice(-1);
  if (/[가-힣]/.test(last)) return last;
  if (/\d/.test(last)) return DIGIT_READINGS.charAt(Number(last));
  if (/le?$/.test(spoken)) return '일';
  return /(m|n|ng|[aeiouc]k|[aeiou][pb])$/.test(spoken) ? '은' : '아';
}

/** Unicode lists each syllable with its 28 endings in a row, the first of which is none. */
const endingOf = (syllable: string): number => (syllable.charCodeAt(0) - '가'.charCodeAt(0)) % 28;

/** `withParticle('민준', '을')` is `민준을`; `withParticle('지호♥', '을')` is `지호♥를`. */
export function withParticle(word: string, particle: Particle): string {
  const ending = endingOf(lastSound(word));
  const isOpen = !ending || (particle === '으로' && ending === endingOf('일'));
  return word + PAIRS[particle][isOpen ? 1 : 0];
}
