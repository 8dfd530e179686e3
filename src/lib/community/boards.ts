/** Where a post can stand. No board is by unit: the finest is a branch and a month of enlistment. */
import * as v from 'valibot';

import { type Day, makeDay } from '../dates/day';
import { branchOf } from '../service/categories';
import { BRANCHES, type ServiceTerms } from '../service/terms';
import type { Version } from '../words/define';

export const OPEN_BOARDS = ['partners', 'soldiers', 'families', 'questions'] as const;
export type OpenBoard = (typeof OPEN_BOARDS)[number];

export const USUAL_BOARD: Record<Version, OpenBoard> = {
  partner: 'partners',
  soldier: 'soldiers',
  parent: 'families',
};

const INTAKE_BRANCHES = [...BRANCHES, 'social', 'other'] as const;
type IntakeBranch = (typeof INTAKE_BRANCHES)[number];

/** 입대 동기, such as `army-2026-03`. */
export type Intake = `${IntakeBranch}-${string}`;

const INTAKE = new RegExp(`^(${INTAKE_BRANCHES.join('|')})-(199|20\\d)\\d-(0[1-9]|1[0-2])$`);
const intakeSchema = v.custom<Intake>((input) => typeof input === 'string' && INTAKE.test(input));

export const boardSchema = v.union([v.picklist(OPEN_BOARDS), intakeSchema]);
export type Board = v.InferOutput<typeof boardSchema>;

export const isIntake = (board: string): board is Intake => board.includes('-');

export function intakeOf(terms: ServiceTerms): Intake {
  const branch = branchOf(terms) ?? (terms.category === 'social' ? 'social' : 'other');
  return `${branch}-${terms.enlistmentDate.slice(0, 7)}`;
}

export function intakeParts(intake: Intake): { branch: IntakeBranch; firstDay: Day } {
  const [branch, year, month] = intake.split('-');
  return { branch: branch as IntakeBranch, firstDay: makeDay(Number(year), Number(month), 1) };
}
