/** What the user wants to be reminded of, and when. */
import * as v from 'valibot';

import { boundedList, integerSchema } from '../schemas';

export const TOPICS = ['leave', 'visit', 'custom', 'promotion', 'special', 'service'] as const;
export type Topic = (typeof TOPICS)[number];

export const LEAD_DAYS = [0, 1, 3, 7] as const;

export const reminderChoicesSchema = v.object({
  enabled: v.boolean(),
  topics: boundedList(v.picklist(TOPICS), TOPICS.length),
  /** How many days ahead; 0 is the day itself. */
  leadDays: boundedList(v.picklist(LEAD_DAYS), LEAD_DAYS.length),
  /** On the phone's own clock. */
  hour: v.pipe(integerSchema, v.minValue(0), v.maxValue(23)),
});

export type ReminderChoices = v.InferOutput<typeof reminderChoicesSchema>;

/** In the evening, when a conscript has his phone. */
export const USUAL_REMINDERS: ReminderChoices = {
  enabled: false,
  topics: [...TOPICS],
  leadDays: [1, 7],
  hour: 19,
};
