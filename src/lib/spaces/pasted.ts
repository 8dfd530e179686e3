/** What someone was sent: an invitation or a family link, alone or in a whole message. */
import { compact } from '../api/account';
import { LINK_CODE_LENGTH } from '../api/partner';
import { INVITATION_CODE_LENGTH } from '../api/spaces';
import { findToken } from '../family/token';

export const MAX_PASTED = 2000;

const HALF = INVITATION_CODE_LENGTH / 2;
const CODE = `([A-Z\\d]{${INVITATION_CODE_LENGTH}})`;
const CODE_ALONE = new RegExp(`^${CODE}$`, 'i');
const CODE_IN_ADDRESS = new RegExp(`/join/?\\?(?:\\S*&)?code=${CODE}(?![A-Z\\d])`, 'i');
/** In capitals only, since many a word has ten letters. */
const CODE_IN_MESSAGE = new RegExp(
  `(?:^|[^\\w/=-])([A-Z\\d]{${HALF}}-?[A-Z\\d]{${HALF}})(?![\\w-])`
);
const COUPLE_CODE = new RegExp(`^[A-Z\\d]{${LINK_CODE_LENGTH}}$`, 'i');

/** `K7M2Q-X9PRT` */
export const formatCode = (code: string): string => `${code.slice(0, HALF)}-${code.slice(HALF)}`;

export interface Pasted {
  /** Of a family link. */
  token?: string;
  /** Of an invitation. */
  code?: string;
  problem?: 'coupleCode' | 'nothingFound';
}

export function readPasted(pasted: string): Pasted {
  // Some apps wrap a link in a redirect of their own, and mail breaks it across lines.
  const text = pasted
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/%(2F|3F|3D)/gi, decodeURIComponent);
  const unbroken = compact(text);
  if (!unbroken) return {};
  const token = findToken(text) ?? findToken(unbroken);
  const invited = CODE_IN_ADDRESS.exec(text) ?? CODE_IN_ADDRESS.exec(unbroken);
  if (token && !invited) return { token };

  const bare = unbroken.replace(/[\p{P}\p{S}]/gu, '');
  const code = (invited ?? CODE_ALONE.exec(bare) ?? CODE_IN_MESSAGE.exec(text))?.[1];
  if (code) return { code: code.replace('-', '').toUpperCase() };
  return { problem: COUPLE_CODE.test(bare) ? 'coupleCode' : 'nothingFound' };
}
