/** What the user has made their own: theme, font, background photo, logo and messenger. */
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

export const appearanceSchema = z.object({
  themeId: z.enum(THEME_IDS),
  fontId: z.enum(FONT_IDS),
  backgroundName: mediaNameSchema.optional(),
  logoName: mediaNameSchema.optional(),
  /** Left out until the user chooses, so that it follows the version. */
  messengerId: z.enum(MESSENGER_IDS).optional(),
});

export type Appearance = z.infer<typeof appearanceSchema>;
