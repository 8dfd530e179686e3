/** The choices that are made before a backup is written. */
import * as v from 'valibot';

import { problemAt } from '../schemas';
import { requiredText, textLength, tidyText } from '../text/fields';

export const PASSPHRASE_LENGTH = { min: 8, max: 128 };

const { min, max } = PASSPHRASE_LENGTH;
const newPassphrase = v.pipe(
  requiredText(max),
  v.check((text) => textLength(text) >= min, `short:${min}`)
);

export const backupFormSchema = v.pipe(
  v.object({
    locked: v.boolean(),
    passphrase: v.string(),
    repeated: v.string(),
    recordings: v.boolean(),
  }),
  v.rawTransform(({ dataset, addIssue }) => {
    const { locked, passphrase, repeated, recordings } = dataset.value;
    if (!locked) return { recordings, passphrase: undefined };
    const message = v.safeParse(newPassphrase, passphrase).issues?.[0].message;
    if (message) {
      addIssue(problemAt('passphrase', message));
    } else if (tidyText(repeated) !== tidyText(passphrase)) {
      addIssue(problemAt('repeated', 'differs'));
    }
    return { recordings, passphrase };
  })
);

export type BackupDraft = v.InferInput<typeof backupFormSchema>;
export type BackupChoices = v.InferOutput<typeof backupFormSchema>;
