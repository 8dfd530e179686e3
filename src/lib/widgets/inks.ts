/** The colours that a widget is drawn in, worked out from whatever ground the user chose. */
import { deepen, type Hex, isDark, luminance, mix, readableOn, SHAPE_CONTRAST } from '../colour';
import { WIDGET_COLOURS } from './setup';

export type Inks = Record<'ground' | 'text' | 'faint' | 'accent' | 'love' | 'cloth', Hex>;

const { paper, olive, ink } = WIDGET_COLOURS;
const NEARLY_WHITE = 0.88;

export function inksOn(ground: Hex): Inks {
  const dark = isDark(ground);
  const text = readableOn(ground, dark ? paper : ink);
  const deepened = luminance(ground) > NEARLY_WHITE ? olive : deepen(ground);
  return {
    ground,
    text,
    faint: readableOn(ground, mix(ground, text, dark ? 0.8 : 0.7)),
    accent: dark ? text : readableOn(ground, deepened),
    love: readableOn(ground, dark ? '#F09AB0' : '#9A2F4A', SHAPE_CONTRAST),
    cloth: readableOn(ground, dark ? '#93A668' : '#4A5C31', SHAPE_CONTRAST),
  };
}
