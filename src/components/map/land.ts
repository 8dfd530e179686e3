/** The bundled outline and the colours that it is drawn in. */
import packed from '@/assets/map/outline.json';
import { usePalette, useScheme } from '@/hooks/use-look';
import { type Ring, unpackRing } from '@/lib/map/outline';

export const OUTLINE_CREDIT = 'Natural Earth';

let rings: Ring[] | undefined;

export function landRings(): Ring[] {
  return (rings ??= packed.map(unpackRing));
}

export function useMapColours(): Record<'sea' | 'land' | 'coast' | 'route', string> {
  const { visit, card, sunk, rule, love } = usePalette();
  const day = useScheme() === 'day';
  return { sea: `${visit}${day ? '24' : '14'}`, land: day ? card : sunk, coast: rule, route: love };
}
