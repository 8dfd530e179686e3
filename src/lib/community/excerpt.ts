import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

const LEAD_CHARACTERS = 24;

/**
 * A found post from just before its first match, in parts of which every second is a match:
 * `excerptOf('첫휴가때', '휴가')` is `['첫', '휴가', '때']`.
 */
export function excerptOf(text: string, sought: string): string[] {
  const words = sought.split(/\s+/).map(escapeRegExp);
  const [before = '', ...rest] = text.split(new RegExp(`(${words.join('|')})`, 'i'));
  if (rest.length === 0) return [text];
  const lead = Array.from(before.replace(/\s+/g, ' '));
  return [
    (lead.length > LEAD_CHARACTERS ? '…' : '') + lead.slice(-LEAD_CHARACTERS).join(''),
    ...rest,
  ];
}
