import { router } from 'expo-router';

import type { CardKind } from '@/lib/cards/kinds';

/** Opens the card maker, on `kind` or else on the card that suits the day. */
export function openCard(kind?: CardKind): void {
  router.push({ pathname: '/card', params: kind && { kind } });
}
