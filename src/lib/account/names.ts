/** The names that an account can't keep: the one it was made with, and the operators' own. */
import { visibleText } from '../text/fields';
import type { Language } from '../words/define';

// A first name is public, so it takes nothing from the mail address.
const NAME_STEMS: Record<Language, string> = { ko: '마중', en: 'Majung' };
export const NAME_DIGITS = 4;
const GIVEN_NAME = new RegExp(`^(${Object.values(NAME_STEMS).join('|')})\\d{${NAME_DIGITS}}$`);

/** What an account is called until its owner says. */
export const givenName = (language: Language, digits: string): string =>
  NAME_STEMS[language] + digits;

export const isGivenName = (name: string): boolean => GIVEN_NAME.test(name);

const STAFF_NAME =
  /운영(자|진|팀)|관리자|^(마중|majung)?(공식|고객센터|admin(istrator)?|moderator|operator|official|staff|support)$|^(마중팀|majungteam)$/;

/** Whether a name reads as the service's own, however it is spaced or decorated. */
export function isStaffName(name: string): boolean {
  return STAFF_NAME.test(visibleText(name).normalize('NFKC').toLowerCase().replace(/\P{L}/gu, ''));
}
