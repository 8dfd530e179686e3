/** What the user wants to be reminded of, and when. */
import { z } from 'zod';

export const TOPICS = ['leave', 'visit', 'custom', 'promotion', 'special', 'service'] as const;
export type Topic = (typeof TOPICS)[number];

export const LEAD_DAYS = [0, 1, 3, 7] as const;

export const reminderChoicesSchema = z.object({
  enabled: z.boolean(),
  topics: z.array(z.enum(TOPICS)).max(TOPICS.length),
  /** How many days ahead; 0 is the day itself. */
  leadDays: z.array(z.literal(LEAD_DAYS)).max(LEAD_DAYS.length),
  /** On the phone's own clock. */
  hour: z.int().min(0).max(23),
});

export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

/** In the evening, when a conscript has his phone. */
export const USUAL_REMINDERS: ReminderChoices = {
  enabled: false,
  topics: [...TOPICS],
  leadDays: [1, 7],
  hour: 19,
};
