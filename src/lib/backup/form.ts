/** The choices that are made before a backup is written. */
import { z } from 'zod';

import { requiredText, textLength, tidyText } from '../text/fields';

export const PASSPHRASE_LENGTH = { min: 8, max: 128 };

const { min, max } = PASSPHRASE_LENGTH;
const newPassphrase = requiredText(max).refine((text) => textLength(text) >= min, `short:${min}`);

export const backupFormSchema = z
  .object({
    locked: z.boolean(),
    passphrase: z.string(),
    repeated: z.string(),
    recordings: z.boolean(),
  })
  .transform(({ locked, passphrase, repeated, recordings }, context) => {
    if (!locked) return { recordings, passphrase: undefined };
    const message = newPassphrase.safeParse(passphrase).error?.issues[0]?.message;
    if (message) {
      context.addIssue({ code: 'custom', path: ['passphrase'], message });
    } else if (tidyText(repeated) !== tidyText(passphrase)) {
      context.addIssue({ code: 'custom', path: ['repeated'], message: 'differs' });
    }
    return { recordings, passphrase };
  });

export type BackupDraft = z.input<typeof backupFormSchema>;
export type BackupChoices = z.output<typeof backupFormSchema>;
