/** The writing papers. The app and the printed page both draw a paper's heading from these shapes. */
import type { PaperId } from '../api/letters';
import type { Scheme } from '../colour/palettes';

export const HEADING = { width: 360, height: 72 };

export interface PaperShape {
  d: string;
  fill: string;
  stroke?: string;
  transform?: string;
}

interface Paper {
  ground: Record<Scheme, string>;
  rule: Record<Scheme, string>;
  /** The colour of its seal. */
  wax: string;
  heading: PaperShape[];
}

/** Where a shape is put: x, y, then its turn in degrees and its scale. */
type Spot = [number, number, number?, number?];

const line = (d: string, stroke: string): PaperShape => ({ d, fill: 'none', stroke });

const scatter = (d: string, fill: string, spots: Spot[]): PaperShape[] =>
  spots.map(([x, y, turn = 0, size = 1]) => ({
    d,
    fill,
    transform: `translate(${x} ${y}) rotate(${turn}) scale(${size})`,
  }));

const DOT = 'M-2 0a2 2 0 1 0 4 0a2 2 0 1 0-4 0';
const LEAF = 'M0 0Q9-7 22 0Q9 7 0 0Z';
const PETAL = 'M0 0C-6-4-5-10-1.6-11L0-9.4 1.6-11C5-10 6-4 0 0Z';
const PINE = 'M0-15 4-8H2.4L6-2H1V1H-1V-2H-6L-2.4-8H-4Z';
const SPARK = 'M0-4Q.6-.6 4 0Q.6.6 0 4Q-.6.6-4 0Q-.6-.6 0-4Z';
const STRIPE = 'M0 0h14l-7 8h-14Z';

// prettier-ignore
const BLOOMS: Spot[] = [[327, 35, 10, 1.2], [297, 19, 40, 1], [268, 38, 25, 1.05], [238, 26, 0, 0.75]];
const petalsOf = ([x, y, turn = 0, size]: Spot): Spot[] =>
  [0, 72, 144, 216, 288].map((step) => [x, y, turn + step, size]);
const stripes = (from: number): Spot[] =>
  Array.from({ length: 9 }, (_, index) => [from + index * 44, 0]);

// prettier-ignore
const PAPERS: Record<PaperId, Paper> = {
  sprig: {
    ground: { day: '#FCF9EC', night: '#24251A' },
    rule: { day: '#DDD6B9', night: '#43452F' },
    wax: '#55692F',
    heading: [
      line('M360 12C322 44 280 46 226 30', '#7C7444'),
      ...scatter(LEAF, '#7F9556', [[344, 24, 112], [320, 35, 128], [293, 40, 146], [265, 39, 156], [228, 31, 196]]),
      ...scatter(LEAF, '#B2C189', [[338, 27, 205], [310, 37, 216], [282, 40, 224], [254, 37, 232]]),
      ...scatter(DOT, '#C8783C', [[345, 40, 0, 1.3], [351, 35], [240, 44]]),
    ],
  },
  airmail: {
    ground: { day: '#FFFDF8', night: '#1E2226' },
    rule: { day: '#CBD8E4', night: '#36434F' },
    wax: '#B23A3A',
    heading: [
      ...scatter(STRIPE, '#C8504A', stripes(0)),
      ...scatter(STRIPE, '#3F6C9B', stripes(22)),
      { d: 'M306 20h38v44h-38Z', fill: '#FFFDF8', stroke: '#B9C6D2' },
      { d: 'M310 24h30v36h-30Z', fill: '#3F6C9B' },
      { d: 'M314 43l22-10-7 19-5-6-3 4v-5l11-9-13 8Z', fill: '#FFFDF8' },
      line('M277 48a17 17 0 1 0 34 0a17 17 0 1 0-34 0M281 48a13 13 0 1 0 26 0a13 13 0 1 0-26 0', '#8A96A3'),
      line('M220 41q7-5 13 0t13 0 13 0 13 0M220 48q7-5 13 0t13 0 13 0 13 0M220 55q7-5 13 0t13 0 13 0 13 0', '#8A96A3'),
      { d: 'M294 54c-11-7-6-15 0-9.5 6-5.5 11 2.5 0 9.5Z', fill: '#C8504A' },
    ],
  },
  blossom: {
    ground: { day: '#FEF4F2', night: '#291E20' },
    rule: { day: '#EDCFCF', night: '#4F373B' },
    wax: '#B04862',
    heading: [
      line('M360 14C330 30 290 22 226 28M312 24Q290 28 268 38M345 20l3 26', '#8C6355'),
      ...scatter(PETAL, '#F1A9B6', BLOOMS.flatMap(petalsOf)),
      ...scatter(DOT, '#C2566F', [...BLOOMS, [348, 47, 0, 1.5], [224, 28, 0, 1.3]]),
      ...scatter(PETAL, '#F5C4CC', [[196, 44, 70, 0.8], [156, 24, 130, 0.7], [118, 46, 40, 0.6], [300, 62, 100, 0.7], [62, 26, 200, 0.55]]),
    ],
  },
  ridge: {
    ground: { day: '#F4F7EE', night: '#1B241E' },
    rule: { day: '#CCD8C0', night: '#354638' },
    wax: '#35664F',
    heading: [
      ...scatter(DOT, '#EDB45E', [[304, 25, 0, 6]]),
      { d: 'M0 54Q30 30 62 46T130 40 196 44Q240 8 280 34T360 26V66H0Z', fill: '#C5D6B8' },
      { d: 'M0 62Q50 46 104 58T216 52Q250 38 286 50T360 44V66H0Z', fill: '#93B28C' },
      ...scatter(PINE, '#46705A', [[338, 65, 0, 1.5], [322, 65, 0, 1.1], [268, 65], [34, 65, 0, 1.1], [22, 65, 0, 0.8]]),
      line('M150 20q4-4 7 1 3-5 7-1M172 13q3-3 5 1 2-4 5-1', '#7D9379'),
    ],
  },
  moon: {
    ground: { day: '#F2F3FA', night: '#1C1F2C' },
    rule: { day: '#CDD1E6', night: '#373D57' },
    wax: '#45548A',
    heading: [
      { d: 'M0 0H360V60Q315 74 270 62T180 60 90 60 0 56Z', fill: '#8C97C2' },
      { d: 'M0 0H360V54Q315 66 270 54T180 48 90 50 0 46Z', fill: '#39496B' },
      { d: 'M316 11A17 17 0 1 0 333 33C320 37 310 24 316 11Z', fill: '#F3D27A' },
      ...scatter(SPARK, '#F3D27A', [[280, 20, 0, 1.2], [204, 30], [96, 18, 0, 1.1], [344, 15, 0, 0.8]]),
      ...scatter(SPARK, '#E8EAF6', [[250, 36, 0, 0.6], [164, 14, 0, 0.7], [132, 33, 0, 0.5], [54, 34, 0, 0.7], [22, 15, 0, 0.6], [232, 12, 0, 0.5]]),
    ],
  },
};

/** A newer app may send a paper that this one lacks. */
export const paperOf = (id: PaperId): Paper => PAPERS[id] ?? PAPERS.sprig;
