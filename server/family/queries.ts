/** Reads what a family link holds from its space. */
import type { Published } from '../../src/lib/api/family';
import { countdownOf } from '../../src/lib/family/countdown';
import { isToken } from '../../src/lib/family/token';
import type { Contents } from '../../src/lib/spaces/records';
import type { Db } from '../db/database';
import type { Parts } from '../parts';

export const linkUrl = ({ settings }: Parts, token: string): string =>
  `${settings.PUBLIC_URL}/f/${token}`;

export async function findPublished(db: Db, token: string): Promise<Published | undefined> {
  if (!isToken(token)) return undefined;
  const found = await db.first<Omit<Published, 'countdown'> & { contents: Contents }>(
    `SELECT link_revision AS revision, link_updated_at AS "updatedAt",
       (SELECT json_object_agg(key, content) FROM space_records
        WHERE space_id = s.id AND NOT deleted
          AND (key = 'soldier' OR content ->> 'audience' = 'family')) AS contents
     FROM spaces s WHERE link_token = $1`,
    [token]
  );
  if (!found) return undefined;
  const { contents, ...link } = found;
  return { countdown: countdownOf(contents), ...link };
}
