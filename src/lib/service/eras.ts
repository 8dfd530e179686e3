/**
 * The length of service by entry date, from 1990. A change in the rules is one more row at the end
 * of its schedule. Sources and reasons are in docs/countdown.md.
 */
import type { Day } from '../dates/day';
import type { Source } from './sources';

export interface Era {
  /** The first entry date that this row covers. It runs until the next row begins. */
  from: Day;
  months: number;
  /** A phased cut: one day off at `from`, and one more for every `cutEvery` days after it. */
  cutEvery?: number;
  /** The days off at `from`, where a cut carries on from the one before. */
  firstCut?: number;
  /** Entry dates with one day less off, or they would leave before men who entered earlier. */
  heldBack?: readonly Day[];
  /** The term fell to this many months across the era, in steps that are not on record. */
  fallsTo?: number;
  /** Worked out from neighbouring rules or from real discharges, not read in a source. */
  inferred?: true;
  /** Part of the reduction of 2018, where the legacy rule set stops reading. */
  reform?: true;
  source: Source;
}

export type Schedule = readonly [Era, ...Era[]];

// prettier-ignore
export const ARMY: Schedule = [
  { from: '1990-01-01', months: 30, source: 'cut1993', inferred: true },
  { from: '1990-07-01', months: 30, fallsTo: 26, source: 'cut1993' },
  { from: '1993-01-01', months: 26, source: 'cut1993', inferred: true },
  { from: '2001-08-01', months: 26, fallsTo: 24, source: 'cut2003' },
  { from: '2003-10-01', months: 24, source: 'cut2003' },
  { from: '2006-01-01', months: 24, cutEvery: 21, source: 'cut2008' },
  { from: '2011-01-02', months: 24, cutEvery: 14, firstCut: 88, source: 'cut2008', inferred: true },
  { from: '2011-02-27', months: 21, source: 'freeze2011' },
  { from: '2017-01-03', months: 21, cutEvery: 14, source: 'cut2018', reform: true, heldBack: ['2017-08-01', '2019-01-01'] },
  { from: '2020-06-16', months: 18, source: 'cut2018' },
];

// prettier-ignore
export const NAVY: Schedule = [
  { from: '1990-01-01', months: 32, source: 'cut1993', inferred: true },
  { from: '1990-12-01', months: 32, fallsTo: 28, source: 'cut1993' },
  { from: '1994-01-01', months: 28, source: 'cut1993', inferred: true },
  { from: '2001-06-01', months: 28, fallsTo: 26, source: 'cut2003' },
  { from: '2003-10-01', months: 26, source: 'cut2003' },
  { from: '2005-11-01', months: 26, cutEvery: 21, source: 'cut2008', inferred: true },
  { from: '2011-01-03', months: 23, source: 'freeze2011' },
  { from: '2016-11-03', months: 23, cutEvery: 14, source: 'cut2018', reform: true, inferred: true, heldBack: ['2017-06-01', '2018-11-01'] },
  { from: '2020-04-16', months: 20, source: 'cut2018' },
];

// prettier-ignore
export const AIR_FORCE: Schedule = [
  { from: '1990-01-01', months: 35, fallsTo: 30, source: 'cut1993' },
  { from: '1993-01-01', months: 30, source: 'cut1993', inferred: true },
  { from: '2001-04-01', months: 30, fallsTo: 28, source: 'cut2003' },
  { from: '2003-10-01', months: 28, fallsTo: 27, source: 'cut2003' },
  { from: '2005-01-01', months: 27, source: 'cut2003', inferred: true },
  { from: '2005-10-01', months: 27, cutEvery: 21, source: 'cut2008', inferred: true },
  { from: '2011-01-01', months: 24, source: 'freeze2011' },
  { from: '2016-10-03', months: 24, cutEvery: 14, source: 'cut2018', reform: true, inferred: true },
  { from: '2020-03-16', months: 21, source: 'airForce2020' },
];

// prettier-ignore
const SUPPLEMENTARY_TO_2005: Schedule = [
  { from: '1995-01-01', months: 28, source: 'serviceAct', inferred: true },
  { from: '2001-06-01', months: 28, fallsTo: 26, source: 'cut2003' },
  { from: '2003-10-01', months: 26, source: 'cut2003' },
];

// prettier-ignore
export const SOCIAL: Schedule = [
  ...SUPPLEMENTARY_TO_2005,
  { from: '2005-11-01', months: 26, cutEvery: 28, source: 'cut2008', inferred: true },
  { from: '2011-01-01', months: 24, source: 'freeze2011' },
  { from: '2016-10-03', months: 24, cutEvery: 14, source: 'cut2018', reform: true },
  { from: '2020-03-16', months: 21, source: 'cut2018' },
];

// prettier-ignore
export const INDUSTRIAL_SUPPLEMENTARY: Schedule = [
  ...SUPPLEMENTARY_TO_2005,
  { from: '2016-08-03', months: 26, cutEvery: 14, source: 'cut2018', reform: true, inferred: true },
  { from: '2020-01-15', months: 23, source: 'cut2018' },
];

export const INDUSTRIAL_ACTIVE: Schedule = [
  { from: '1995-01-01', months: 36, source: 'serviceAct', inferred: true },
  { from: '2000-10-01', months: 36, fallsTo: 34, source: 'cut2003' },
  { from: '2003-10-01', months: 34, source: 'serviceAct' },
];

export const RESEARCHER: Schedule = [
  { from: '1995-01-01', months: 60, source: 'serviceAct', inferred: true },
  { from: '1998-10-01', months: 60, fallsTo: 36, source: 'serviceAct' },
  { from: '2005-07-01', months: 36, source: 'serviceAct' },
];

export const ALTERNATIVE: Schedule = [{ from: '2020-10-01', months: 36, source: 'alternativeAct' }];
