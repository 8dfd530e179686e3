/** The rules for a savings choice, as it is stored and as it is typed. */
import { z } from 'zod';

import { isUnsigned, typedInteger } from '../text/fields';
import { MAX_DEPOSIT, MAX_DEPOSITS, MAX_RATE } from './savings';

const rate = z.number(`tooLarge:${MAX_RATE}`).min(0).max(MAX_RATE, `tooLarge:${MAX_RATE}`);

export const savingsSchema = z.array(
  z.object({
    soldierId: z.string(),
    deposit: z.int().min(0).max(MAX_DEPOSIT),
    rate,
    skipped: z.int().min(0).max(MAX_DEPOSITS),
  })
);

const compact = z.string().overwrite((text) => text.normalize('NFKC').replace(/\s/g, ''));

/** `550000`, `550,000원`, `₩550,000`, `55만`, `27.5만 원` */
export const typedDeposit = compact
  .overwrite((text) =>
    text
      .replace(/^₩/, '')
      .replace(/^(\d{1,6}(?:\.\d{1,4})?)만원?$/, (_, myriads) =>
        String(Math.round(myriads * 10_000))
      )
  )
  .pipe(typedInteger(0, MAX_DEPOSIT));

/** `5`, `5.5`, `5,5`, `연 5.25%` */
export const typedRate = compact
  .min(1, 'required')
  .overwrite((text) => text.replace(/^연|%$/g, '').replace(',', '.'))
  .refine(isUnsigned, 'negative')
  .regex(/^\d+(\.\d{0,2})?$/, 'notARate')
  .transform(Number)
  .pipe(rate);
