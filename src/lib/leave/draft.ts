/** A grant as it is typed into its form. */
import type { z } from 'zod';

import { optionalTypedDay } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { typedInteger } from '../text/fields';
import { type Grant, grantSchema, MAX_GRANT_DAYS } from './grant';

export const grantDraftSchema = grantSchema
  .pick({ kind: true, title: true })
  .extend({ days: typedInteger(0, MAX_GRANT_DAYS), expires: optionalTypedDay });

export function grantDraftOf(grant?: Grant): z.input<typeof grantDraftSchema> {
  const { kind = 'reward', title = '', days = '', expires = '' } = grant ?? {};
  return { kind, title, days: String(days), expires: formatDotted(expires) };
}
