import { z } from 'zod';

import { LANGUAGES } from '../words/define';

export const settingsSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]),
  scheme: z.enum(['device', 'day', 'night']),
});

export type Settings = z.infer<typeof settingsSchema>;
