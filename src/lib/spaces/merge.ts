/**
 * Field-by-field changes to a record. An item of a checklist is a field, named `checklist.item`, and so
 * is each time that a repeating pass leaves out, named `skipped.day`.
 */
import { sameData } from '../saved/same-data';
import type { ScheduleEvent } from '../schedule/event';
import { FIELD_GROUPS, ITEMISED_FIELDS } from './fields';
import type { Content } from './records';

type Field = [name: string, value: unknown];

function partsOf([field, value]: Field): Field[] {
  if (field === 'repeat' && value) {
    const { skipped = [], ...rule } = value as NonNullable<ScheduleEvent['repeat']>;
    return [[field, rule], ...skipped.map((day): Field => [`skipped.${day}`, true])];
  }
  if (!ITEMISED_FIELDS.includes(field)) return [[field, value]];
  return Object.entries(value ?? {}).map(([item, each]) => [`${field}.${item}`, each]);
}

function flatten(content: Content): Record<string, unknown> {
  return Object.fromEntries(Object.entries(content).flatMap(partsOf));
}

function unflatten(flat: Record<string, unknown>): Content {
  const content = new Map<string, unknown>();
  for (const [name, value] of Object.entries(flat)) {
    if (value === undefined) continue;
    const [field, item] = name.split('.') as [string, string?];
    content.set(field, item ? { ...(content.get(field) as object), [item]: value } : value);
  }
  const { skipped, ...rest } = Object.fromEntries(content);
  if (!skipped || !rest.repeat) return rest;
  return { ...rest, repeat: { ...rest.repeat, skipped: Object.keys(skipped).sort() } };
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
