/** A widget's setup as it is being typed. Text that is not yet valid never reaches the setup. */
import { z } from 'zod';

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

const typedColour = z
  .string()
  .overwrite((text) => parseHex(text) ?? '')
  .min(1, 'hex.invalid');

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
  function read(name: TypedField, rule: z.ZodType<string, string>): string | undefined {
    const { data, error } = rule.safeParse(fields[name]);
    if (error) problems[name] = error.issues[0]!.message;
    return data;
  }

  const colour = read('colour', typedColour) ?? saved.colour;
  const target = fields.target === 'discharge' ? undefined : fields.target;
  const setup = { ...saved, colour, photo: fields.photo, target };
  if (target !== 'date') return { setup, problems };

  const coming = typedDayFrom({ today, direction: 'next' }).refine(
    (day) => day >= today || day === saved.date?.day,
    'date.past'
  );
  const [day, title] = [read('day', coming), read('title', requiredText(MAX_DATE_TITLE))];
  return { setup: day && title ? { ...setup, date: { day, title } } : setup, problems };
}
