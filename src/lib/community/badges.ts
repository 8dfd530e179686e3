/** What a writer may say of herself, such as 상병 곰신. Very many people share each badge. */
import * as v from 'valibot';

import type { Day } from '../dates/day';
import { LADDERS, rankOn, type ServicePlan } from '../service';
import { type Version, VERSIONS } from '../words/define';

const STAGES = ['before', ...LADDERS.soldier, 'serving', 'after'] as const;
type Stage = (typeof STAGES)[number];

export const badgeSchema = v.picklist(
  VERSIONS.flatMap((version) => STAGES.map((stage) => `${version}.${stage}` as const))
);
export type Badge = v.InferOutput<typeof badgeSchema>;

/** `partner.corporal`. A rarer rank, which could single someone out, is only `serving`. */
export function badgeOf(version: Version, plan: ServicePlan, today: Day): Badge {
  if (today < plan.enlistmentDate) return `${version}.before`;
  if (today > plan.dischargeDate) return `${version}.after`;
  const rank = rankOn(plan, today);
  return `${version}.${LADDERS.soldier.find((each) => each === rank) ?? 'serving'}`;
}

export function badgeParts(badge: Badge): [Version, Stage] {
  return badge.split('.') as [Version, Stage];
}
