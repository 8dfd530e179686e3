/** The colours of rank patches and of the bear, on screens and on widgets alike. */
import type { Hex } from '../colour';
import type { Ladder } from '../service';
import type { Character, Outfit } from './character';

const GOLD = '#E8C25A';
const SILVER = '#F2F0E6';

export const PATCH_COLOURS: Record<Ladder, { cloth: Hex; thread: Hex }> = {
  soldier: { cloth: '#3B4A26', thread: GOLD },
  nco: { cloth: '#3B4A26', thread: GOLD },
  officer: { cloth: '#3B4A26', thread: SILVER },
  police: { cloth: '#1F3A5F', thread: SILVER },
  fire: { cloth: '#8A3416', thread: SILVER },
  grade: { cloth: '#54365E', thread: SILVER },
};

export const INK = '#4A3122';
export const FUR = '#DDA566';
export const CREAM = '#FCEFD8';

export interface Cloth {
  light: Hex;
  dark: Hex;
}

const JUMPER: Cloth = { light: '#F2C75C', dark: '#D9A63A' };
const CLOTHS: Record<Outfit, Cloth> = {
  olive: { light: '#879659', dark: '#5E6E3B' },
  navy: { light: '#55709E', dark: '#394F78' },
  sky: { light: '#82A9CC', dark: '#5A82A8' },
  orange: { light: '#EE8A45', dark: '#C96528' },
  plain: { light: '#9A86B0', dark: '#76628D' },
};

export const clothOf = ({ stage, outfit }: Character): Cloth =>
  stage === 'civilian' ? JUMPER : CLOTHS[outfit];
