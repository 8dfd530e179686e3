/** How the character looks on a day: his bearing follows the rank, his clothes the service. */
import type { Day } from '../dates/day';
import { isCareerRank, placeOf, progressOn, type Rank, rankOn, type ServicePlan } from '../service';

const SERVING = ['recruit', 'worker', 'ace', 'oldHand'] as const;
export type Stage = 'civilian' | (typeof SERVING)[number] | 'free';
export type Outfit = 'olive' | 'navy' | 'sky' | 'orange' | 'plain';

export interface Character {
  stage: Stage;
  outfit: Outfit;
  rank: Rank | null;
}

function outfitOf({ category, firstRank }: ServicePlan): Outfit {
  const ladder = firstRank && placeOf(firstRank).ladder;
  if (!ladder || ladder === 'grade') return 'plain';
  if (ladder === 'fire') return 'orange';
  if (ladder === 'police' || category === 'navy') return 'navy';
  return category === 'air_force' ? 'sky' : 'olive';
}

/** Those without a conscript's four ranks change with each quarter of their service. */
export function characterOn(plan: ServicePlan, day: Day): Character {
  const { state, percent } = progressOn(plan, day);
  const outfit = outfitOf(plan);
  if (state === 'before') return { stage: 'civilian', outfit, rank: null };
  // The last day still counts as service, but it is the one to celebrate.
  if (day >= plan.dischargeDate) return { stage: 'free', outfit, rank: null };
  const rank = rankOn(plan, day);
  const step = rank && !isCareerRank(rank) ? placeOf(rank).rung : Math.floor(percent / 25);
  return { stage: SERVING[step] ?? 'oldHand', outfit, rank };
}
