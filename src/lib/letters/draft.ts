/** From a sent letter to a draft, and from a draft to what is sent. */
import * as v from 'valibot';

import { type Letter, type NewLetter, newLetterSchema, sealSchema } from '../api/letters';
import type { Day } from '../dates/day';
import { typedDayFrom } from '../dates/fields';
import type { LetterDraft } from './state';

export function draftOf(letter: Letter, conversationId: string): LetterDraft {
  const { draftId, text, paper, seal, number } = letter;
  const photos = letter.photos.map(({ id }) => ({ id }));
  const id = draftId!;
  return { id, draftId: id, conversationId, text: text ?? '', paper, photos, seal, edits: number };
}

export type Content = Pick<NewLetter, 'text' | 'paper' | 'seal'>;

interface Checked {
  /** Absent while there is a problem. */
  content?: Content;
  /** The day of its seal. */
  day?: Day;
  problems: { text?: string; day?: string };
}

export function checkDraft({ text, paper, seal }: LetterDraft, today: Day): Checked {
  const written = v.safeParse(newLetterSchema.entries.text, text);
  const coming = v.pipe(
    typedDayFrom({ today, direction: 'next' }),
    sealSchema.entries.day,
    v.check((day) => day > today, 'sealPassed')
  );
  const sealed = seal && v.safeParse(coming, seal.day);
  const day = sealed?.success ? sealed.output : undefined;
  const problems = {
    text: written.issues?.[0].message,
    day: sealed?.issues?.[0].message,
  };
  if (!written.success || problems.day) return { day, problems };
  const content = { text: written.output, paper, seal: seal && { until: seal.until, day: day! } };
  return { content, day, problems };
}
