import { z } from 'zod';

import { LANGUAGES } from '../words/define';

export const settingsSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]),
  scheme: z.enum(['device', 'day', 'night']),
  /** Shows the period tab in the soldier version while the note is empty. */
  periodNote: z.boolean().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
