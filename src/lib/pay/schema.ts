/** The rules for a savings choice, as it is stored and as it is typed. */
import * as v from 'valibot';

import { integerSchema } from '../schemas';
import { isUnsigned, typedInteger } from '../text/fields';
import { MAX_DEPOSIT, MAX_DEPOSITS, MAX_RATE } from './savings';

const rate = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_RATE, `tooLarge:${MAX_RATE}`));

export const savingsSchema = v.array(
  v.object({
    soldierId: v.string(),
    deposit: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_DEPOSIT)),
    rate,
    skipped: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_DEPOSITS)),
  })
);

const compact = v.pipe(
  v.string(),
  v.transform((text) => text.normalize('NFKC').replace(/\s/g, ''))
);

/** `550000`, `550,000원`, `₩550,000`, `55만`, `27.5만 원` */
export const typedDeposit = v.pipe(
  compact,
  v.transform((text) =>
    text
      .replace(/^₩/, '')
      .replace(/^(\d{1,6}(?:\.\d{1,4})?)만원?$/, (_, myriads) =>
        String(Math.round(myriads * 10_000))
      )
  ),
  typedInteger(0, MAX_DEPOSIT)
);

/** `5`, `5.5`, `5,5`, `연 5.25%` */
export const typedRate = v.pipe(
  compact,
  v.nonEmpty('required'),
  v.transform((text) => text.replace(/^연|%$/g, '').replace(',', '.')),
  v.check(isUnsigned, 'negative'),
  v.regex(/^\d+(\.\d{0,2})?$/, 'notARate'),
  v.transform(Number),
  rate
);
