import type { StickerId } from '../api/cheers';
import { branchOf } from './categories';
import type { ServiceTerms } from './terms';

/** The key of a sticker's name. The army salutes with 충성, and the other branches with 필승. */
export function stickerKey(id: StickerId, terms?: ServiceTerms): StickerId | 'victory' {
  const branch = (terms && branchOf(terms)) ?? 'army';
  return id === 'salute' && branch !== 'army' ? 'victory' : id;
}
