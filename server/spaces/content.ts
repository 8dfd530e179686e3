/** Checks a record by the schema of the row that it becomes, and drops any field that it lacks. */
import { pick } from 'es-toolkit/object/pick';
import * as v from 'valibot';

import { grantSchema } from '../../src/lib/leave/grant';
import { savingsSchema } from '../../src/lib/pay/schema';
import { EVENT_TYPES, eventSchema, MAX_EVENT_MEMO } from '../../src/lib/schedule/event';
import { recordOf } from '../../src/lib/schemas';
import { MAX_NICKNAME, type Soldier, soldierSchema } from '../../src/lib/service/soldier';
import { AUDIENCES } from '../../src/lib/spaces/audience';
import { fieldsWith, GRANT_FIELDS, SOLDIER_FIELDS } from '../../src/lib/spaces/fields';
import { type Content, type Kind, kindOf } from '../../src/lib/spaces/records';
import { syncedFields } from '../../src/lib/spaces/rows';
import { optionalText, storedText } from '../../src/lib/text/fields';

const KEY = /^(soldier|couple|own|facts|savings|habits|(event|memo|grant):[\w-]{1,64})$/;

export const isKey = (key: string): boolean => KEY.test(key);

const IDS = { id: 'id', soldierId: 'id' };
const OWN_PART = { id: 'id', nickname: 'name', version: 'parent' } as const;
const ANY_SOLDIER: Soldier = {
  ...OWN_PART,
  category: 'army',
  enlistmentDate: '2020-01-01',
  ruleSet: 'current',
};

type Reader = (content: Content) => Content | undefined;

/** `rest` is what the row needs beside the record. */
function partOf(schema: v.GenericSchema, rest: object, fields: readonly string[]): Reader {
  return (content) => {
    const row = v.safeParse(schema, { ...rest, ...pick(content, fields) }, { abortEarly: true });
    return row.success ? pick(row.output as Content, fields) : undefined;
  };
}

const nameSchema = v.object({ name: v.optional(storedText(MAX_NICKNAME)) });
const choiceSchema = v.omit(savingsSchema.item, ['soldierId']);

function readers(linkOnly: boolean): Record<Kind, Reader> {
  const fields = syncedFields(linkOnly);
  return {
    soldier(content) {
      const facts = partOf(soldierSchema, OWN_PART, fields.soldier)(content);
      const name = partOf(nameSchema, {}, ['name'])(content);
      return facts && name && { ...facts, ...name };
    },
    couple: partOf(soldierSchema, ANY_SOLDIER, fields.couple),
    own: partOf(soldierSchema, { ...ANY_SOLDIER, nickname: null, version: null }, fields.own),
    facts: partOf(soldierSchema, ANY_SOLDIER, fieldsWith(SOLDIER_FIELDS, 'members')),
    event: partOf(eventSchema, IDS, fields.event),
    memo: partOf(v.object({ memo: optionalText(MAX_EVENT_MEMO) }), {}, ['memo']),
    grant: partOf(grantSchema, IDS, fieldsWith(GRANT_FIELDS, 'couple')),
    savings: partOf(choiceSchema, {}, Object.keys(choiceSchema.entries)),
    habits: partOf(recordOf(v.picklist(EVENT_TYPES), v.picklist(AUDIENCES)), {}, EVENT_TYPES),
  };
}

const [WHOLE_SPACE, LINK_ALONE] = [readers(false), readers(true)];

/** Undefined when it is not valid. */
export function readContent(key: string, content: Content, linkOnly = false): Content | undefined {
  return (linkOnly ? LINK_ALONE : WHOLE_SPACE)[kindOf(key)](content);
}
