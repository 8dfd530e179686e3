/** His birthday, phone hours and ticks as one member typed them, where the space has none. */
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';

import { fieldsWith, SOLDIER_FIELDS } from './fields';
import { editedFields, withFields } from './merge';
import type { Content } from './records';

/** A calendar without a birthday says nothing, and nor does an item that is not ticked. */
function filledFields(him: Content): string[] {
  const facts = {
    ...pick(him, fieldsWith(SOLDIER_FIELDS, 'members')),
    birthdayCalendar: him.birthday ? him.birthdayCalendar : undefined,
    checklist: pickBy(him.checklist ?? {}, Boolean),
  };
  return editedFields({}, facts);
}

export function lackingFields(shared: Content, own: Content): string[] {
  const filled = filledFields(shared);
  return filledFields(own).filter((field) => !filled.includes(field));
}

export function withOwnFacts<Him extends Content>(shared: Him, own: Content = {}): Him {
  const lacking = lackingFields(shared, own);
  return lacking.length ? (withFields(shared, own, lacking) as Him) : shared;
}
