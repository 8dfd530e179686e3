/** A seal follows its milestone to a later day by itself, and to an earlier one only by its writer. */
import { type Day, koreanDay } from '../../src/lib/dates/day';
import { milestonesOf } from '../../src/lib/letters/seal';
import { planService } from '../../src/lib/service';
import type { Context } from '../db/context';
import { findSoldier } from '../spaces/queries';
import { changeLetters } from './changes';

/** After the soldier's dates have changed. A seal that has opened stays open. */
export async function followDates({ db, now }: Context, spaceId: string): Promise<void> {
  if (!(await db.run('SELECT FROM letters WHERE space_id = $1 LIMIT 1', [spaceId]))) return;
  const soldier = await findSoldier(db, spaceId);
  if (!soldier) return;
  const plan = planService(soldier);
  await changeLetters(
    db,
    `UPDATE letters SET opens_on = greatest(opens_on, m.day),
                        earlier_on = CASE WHEN m.day < opens_on THEN m.day END
     FROM jsonb_to_recordset($2) AS m (until text, day date)
     WHERE space_id = $1 AND sealed_until = m.until AND opens_on > $3 AND NOT returned
       AND m.day <> coalesce(earlier_on, opens_on)`,
    [spaceId, JSON.stringify(milestonesOf(plan)), koreanDay(now)]
  );
  await changeLetters(
    db,
    `UPDATE letters SET discharge_on = $2
     WHERE space_id = $1 AND discharge_on <> $2 AND ARRAY[writer_id, coalesce(reader_id, writer_id)]
       <@ ARRAY(SELECT user_id FROM space_members WHERE space_id = $1)`,
    [spaceId, plan.dischargeDate]
  );
}

/** The writer names the day that she was shown, so a date that has moved again is not agreed to. */
export function agreeToEarlier(
  { db }: Context,
  uid: string,
  withIds: string[],
  day: Day
): Promise<unknown> {
  return changeLetters(
    db,
    `UPDATE letters SET opens_on = earlier_on, earlier_on = NULL
     WHERE writer_id = $1 AND coalesce(reader_id, space_id) = ANY ($2) AND earlier_on = $3`,
    [uid, withIds, day]
  );
}
