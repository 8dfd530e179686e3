/** Applies the changes that one sync brings to one space. */
import { CONFLICTS, type RecordChange, type Setback } from '../../src/lib/api/spaces';
import { applyBesideRivals, sparingMovedTime } from './rivals';
import type { OpenSpace } from './space';
import { handOnCuts } from './split-passes';
import type { SyncCall } from './sync-answers';

/** A change that was applied, or was in conflict, gets the same answer however often it comes. */
export async function applyChanges(
  { db, user }: SyncCall,
  space: OpenSpace,
  changes: RecordChange[]
): Promise<Setback[]> {
  if (!changes.length) return [];
  const receipts = await db.rows<{ id: string; setback: Setback | null }>(
    'SELECT change_id AS id, setback FROM space_receipts WHERE space_id = $1 AND change_id = ANY ($2)',
    [space.id, changes.map(({ id }) => id)]
  );
  const before = new Map(space.records);
  const applied: RecordChange[] = [];
  const results = changes.map((change) => {
    const { id } = change;
    const earlier = receipts.find((receipt) => receipt.id === id);
    if (earlier) return earlier;
    const outcome = applyBesideRivals(space, user.uid, sparingMovedTime(space, change, changes));
    if (!outcome) applied.push(change);
    return { id, setback: outcome ? { id, ...outcome } : null };
  });
  handOnCuts(space, before, applied);
  const final = results.filter(
    ({ setback }) => !setback || CONFLICTS.some((each) => each === setback.reason)
  );
  await db.run(
    `INSERT INTO space_receipts (space_id, change_id, setback)
     SELECT $1, * FROM jsonb_to_recordset($2) AS r (id text, setback jsonb) ON CONFLICT DO NOTHING`,
    [space.id, JSON.stringify(final)]
  );
  return results.flatMap(({ setback }) => setback ?? []);
}
