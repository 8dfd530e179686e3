/** A widget's setup as it is being typed. Text that is not yet valid never reaches the setup. */
import * as v from 'valibot';

import { parseHex } from '../colour';
import type { Day } from '../dates/day';
import { typedDayFrom } from '../dates/fields';
import { formatDotted } from '../dates/format';
import { requiredText } from '../text/fields';
import { MAX_DATE_TITLE, type TargetKind, type WidgetSetup } from './setup';

export interface WidgetFields {
  colour: string;
  photo: string | undefined;
  target: TargetKind;
  day: string;
  title: string;
}

export type TypedField = 'colour' | 'day' | 'title';

const typedColour = v.pipe(
  v.string(),
  v.transform((text) => parseHex(text) ?? ''),
  v.nonEmpty('hex.invalid')
);

export function fieldsOf({ colour, photo, target = 'discharge', date }: WidgetSetup): WidgetFields {
  return {
    colour,
    photo,
    target,
    day: date ? formatDotted(date.day) : '',
    title: date?.title ?? '',
  };
}

export interface Edited {
  /** With every edit that is valid. */
  setup: WidgetSetup;
  /** A rule's code for each field that is not. */
  problems: Partial<Record<TypedField, string>>;
}

export function withFields(saved: WidgetSetup, edits: Partial<WidgetFields>, today: Day): Edited {
  const fields = { ...fieldsOf(saved), ...edits };
  const problems: Edited['problems'] = {};
  function read(name: TypedField, rule: v.GenericSchema<string>): string | undefined {
    const result = v.safeParse(rule, fields[name]);
    if (result.success) return result.output;
    problems[name] = result.issues[0].message;
    return undefined;
  }

  const colour = read('colour', typedColour) ?? saved.colour;
  const target = fields.target === 'discharge' ? undefined : fields.target;
  const setup = { ...saved, colour, photo: fields.photo, target };
  if (target !== 'date') return { setup, problems };

  const coming = v.pipe(
    typedDayFrom({ today, direction: 'next' }),
    v.check((day) => day >= today || day === saved.date?.day, 'date.past')
  );
  const [day, title] = [read('day', coming), read('title', requiredText(MAX_DATE_TITLE))];
  return { setup: day && title ? { ...setup, date: { day, title } } : setup, problems };
}
