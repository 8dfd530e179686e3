/**
 * Rules for typed text, shared by forms and the server. A failed rule's message is a code,
 * with its limit after a colon (`tooLong:40`), which `src/locales/problems.ts` puts into words.
 */
import * as v from 'valibot';

/** Counts code points, as PostgreSQL's `char_length` does, so every side agrees on a length. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** Text as it is stored: trimmed, with Hangul composed into syllables. */
export function tidyText(text: string): string {
  return text.normalize('NFC').trim();
}

// With the `u` flag, the surrogate range matches only a half that has lost its pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text of at most `max` characters that may be empty. */
export function optionalText(max: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(tidyText),
    v.check((text) => !UNSTORABLE.test(text), 'badCharacter'),
    v.check((text) => textLength(text) <= max, `tooLong:${max}`)
  );
}

/** Drops whatever draws nothing: spaces, zero-width marks, Hangul fillers and the blank in Braille. */
export function visibleText(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu, '');
}

/** Text of 1 to `max` characters, of which one at least can be seen. */
export function requiredText(max: number): v.GenericSchema<string> {
  return v.pipe(
    optionalText(max),
    v.check((text) => visibleText(text) !== '', 'required')
  );
}

/** `requiredText` for a stored record, which may be from a release that took invisible text. */
export function storedText(max: number): v.GenericSchema<string> {
  return v.pipe(optionalText(max), v.nonEmpty('required'));
}

export const isUnsigned = (text: string): boolean => !/^[-−–] ?\d/.test(text);

/** A whole number as people type it: `24`, `２４`, `550,000`, `24일`. */
export function typedInteger(min: number, max: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.normalize('NFKC').trim()),
    v.nonEmpty('required'),
    v.check(isUnsigned, 'negative'),
    v.regex(/^(\d+|\d{1,3}(,\d{3})+) ?(일|개월|분|초|원|개|점)?$/, 'notANumber'),
    v.transform((text) => Number(text.replace(/\D/g, ''))),
    v.minValue(min, `tooSmall:${min}`),
    v.maxValue(max, `tooLarge:${max}`)
  );
}
