import * as v from 'valibot';

import { LANGUAGES } from '../words/define';

export const settingsSchema = v.object({
  language: v.picklist(['device', ...LANGUAGES]),
  scheme: v.picklist(['device', 'day', 'night']),
  /** Shows the period tab in the soldier version while the note is empty. */
  periodNote: v.optional(v.boolean()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
