/** The bundled outline and the colours that it is drawn in. */
import { once } from 'es-toolkit/function/once';
import { mapValues } from 'es-toolkit/object/mapValues';

import inland from '@/assets/map/inland.json';
import land from '@/assets/map/outline.json';
import { usePalette, useScheme } from '@/hooks/use-look';
import { mix } from '@/lib/colour';
import { type Chain, unpackChain } from '@/lib/map/outline';

export const OUTLINE_CREDIT = 'Natural Earth';

const WATER = '#5B9BC8';

export const outline = once((): Record<'land' | 'provinces' | 'rivers', Chain[]> =>
  mapValues({ land, ...inland }, (packed) => packed.map(unpackChain))
);

/** The lines drawn over Korea, from the bottom up. Sizes are in points. */
export const INLAND_LINES = [
  { name: 'provinces', width: 1, dashes: [5, 3] },
  { name: 'rivers', width: 2.5, dashes: undefined },
] as const;

type Feature = 'sea' | 'land' | 'coast' | 'provinces' | 'rivers' | 'route';

export function useMapColours(): Record<Feature, string> {
  const { visit, card, sunk, rule, faint, love } = usePalette();
  const day = useScheme() === 'day';
  const ground = day ? card : sunk;
  return {
    sea: day ? mix(card, WATER, 0.28) : `${visit}14`,
    land: ground,
    coast: mix(rule, faint, 0.3),
    provinces: mix(rule, faint, 0.3),
    rivers: mix(ground, WATER, 0.7),
    route: love,
  };
}
