/** The fonts that the user chooses among, as the family that each gives to each face. */
import type { FontId } from '../lib/appearance/schema';
import type { FONT_FILES } from './font-files';
import type { Face } from './tokens';

export type Family = keyof typeof FONT_FILES;

const throughout = (plain: Family, strong = plain): Record<Face, Family> => ({
  plain,
  strong,
  prose: plain,
  digits: plain,
  strongDigits: strong,
});

/** Any family given to digits must have them all of one width: see docs/development.md. */
export const FONTS: Record<FontId, Record<Face, Family>> = {
  notebook: {
    plain: 'Pretendard-Regular',
    strong: 'Pretendard-SemiBold',
    prose: 'GowunBatang-Regular',
    digits: 'IBMPlexMono-Regular',
    strongDigits: 'IBMPlexMono-SemiBold',
  },
  pretendard: throughout('Pretendard-Regular', 'Pretendard-SemiBold'),
  gowunDodum: throughout('GowunDodum-Regular'),
  jua: throughout('Jua-Regular'),
  doHyeon: throughout('DoHyeon-Regular'),
  gaegu: throughout('Gaegu-Bold'),
};
