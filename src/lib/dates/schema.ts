/** The rule for a day in stored data and requests. Apart from `day.ts`, which must load no zod. */
import { z } from 'zod';

import { isDay } from './day';

export const daySchema = z.string().refine(isDay, 'noSuchDay');
