/** What the user has made their own: theme, font, pictures and messenger. */
import { z } from 'zod';

import { mediaNameSchema } from '../files/media-name';
import { MESSENGER_IDS } from '../links/apps';

export const THEME_IDS = [
  'notebook',
  'bear',
  'blossom',
  'dawn',
  'sea',
  'stars',
  'letter',
  'camo',
  'photo',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const FONT_IDS = [
  'notebook',
  'pretendard',
  'gowunDodum',
  'jua',
  'doHyeon',
  'gaegu',
] as const;
export type FontId = (typeof FONT_IDS)[number];

/** The part of the square background that a wide frame shows. */
export const PHOTO_BANDS = ['top', 'middle', 'bottom'] as const;
export type PhotoBand = (typeof PHOTO_BANDS)[number];

/** What stands by a soldier's name on Home: his picture or, where there is none, the logo. */
const portraitSchema = z.object({ soldierId: z.string(), photo: mediaNameSchema.optional() });
export type Portrait = z.infer<typeof portraitSchema>;

export const appearanceSchema = z.object({
  themeId: z.enum(THEME_IDS),
  fontId: z.enum(FONT_IDS),
  backgroundName: mediaNameSchema.optional(),
  backgroundBand: z.enum(PHOTO_BANDS).optional(),
  portraits: z.array(portraitSchema).optional(),
  logoName: mediaNameSchema.optional(),
  /** Left out until the user chooses, so that it follows the version. */
  messengerId: z.enum(MESSENGER_IDS).optional(),
});

export type Appearance = z.infer<typeof appearanceSchema>;
