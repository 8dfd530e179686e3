/** What the user has made their own: theme, font, pictures and messenger. */
import * as v from 'valibot';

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
const portraitSchema = v.object({ soldierId: v.string(), photo: v.optional(mediaNameSchema) });
export type Portrait = v.InferOutput<typeof portraitSchema>;

export const appearanceSchema = v.object({
  themeId: v.picklist(THEME_IDS),
  fontId: v.picklist(FONT_IDS),
  backgroundName: v.optional(mediaNameSchema),
  backgroundBand: v.optional(v.picklist(PHOTO_BANDS)),
  portraits: v.optional(v.array(portraitSchema)),
  logoName: v.optional(mediaNameSchema),
  /** Left out until the user chooses, so that it follows the version. */
  messengerId: v.optional(v.picklist(MESSENGER_IDS)),
});

export type Appearance = v.InferOutput<typeof appearanceSchema>;
