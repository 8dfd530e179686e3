/**
 * Field-by-field changes to a record. An item of a checklist is a field, named `checklist.item`, and so
 * is each cut in a repeating pass.
 */
import { sameData } from '../saved/same-data';
import { cutsOf, isCut, type Series, withCuts } from '../schedule/cuts';
import { FIELD_GROUPS, ITEMISED_FIELDS } from './fields';
import type { Content } from './records';

type Field = [name: string, value: unknown];

function partsOf(content: Content, [field, value]: Field): Field[] {
  if (field === 'repeat' && value) {
    const series = content as Content & Series;
    return [
      [field, withCuts(series, []).repeat],
      ...cutsOf(series).map((cut): Field => [cut, true]),
    ];
  }
  if (!ITEMISED_FIELDS.includes(field)) return [[field, value]];
  return Object.entries(value ?? {}).map(([item, each]) => [`${field}.${item}`, each]);
}

function flatten(content: Content): Record<string, unknown> {
  return Object.fromEntries(Object.entries(content).flatMap((field) => partsOf(content, field)));
}

function unflatten(flat: Record<string, unknown>): Content {
  const names = Object.keys(flat).filter((name) => flat[name] !== undefined);
  const content = new Map<string, unknown>();
  for (const name of names.filter((each) => !isCut(each))) {
    const [field, item] = name.split('.') as [string, string?];
    content.set(
      field,
      item ? { ...(content.get(field) as object), [item]: flat[name] } : flat[name]
    );
  }
  return withCuts(Object.fromEntries(content) as Content & Series, names.filter(isCut));
}

const groupOf = (field: string): readonly string[] =>
  FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];

export function differingFields(one: Content, other: Content): string[] {
  const [a, b] = [flatten(one), flatten(other)];
  return Object.keys({ ...a, ...b }).filter((field) => !sameData(a[field], b[field]));
}

/** The fields that an edit touches: those that differ, and the rest of their groups. */
export function editedFields(from: Content, to: Content): string[] {
  const differing = differingFields(from, to).filter((field) => field !== 'authorUid');
  return [...new Set(differing.flatMap(groupOf))];
}

/** `content` with these fields as `source` has them. */
export function withFields(content: Content, source: Content, fields: readonly string[]): Content {
  const values = flatten(source);
  const taken = Object.fromEntries(fields.map((field) => [field, values[field]]));
  return unflatten({ ...flatten(content), ...taken });
}

/** The fields of an edit that someone else has meanwhile given another value. */
export function clashingFields(current: Content, from: Content, to: Content): string[] {
  const moved = editedFields(from, current);
  const unlike = editedFields(to, current);
  return editedFields(from, to).filter((field) => moved.includes(field) && unlike.includes(field));
}
