import { z } from 'zod';
import { timeSchema } from '../../values/schemas';

/** Each device has its own, since members feed at different times. */
export const reminderSettingsSchema = z.object({
  meals: z.boolean(),
  mealTimesByPet: z.record(z.string(), z.array(timeSchema)),
  itchScore: z.boolean(),
  itchScoreTime: timeSchema,
  vaccinations: z.boolean(),
  /** On from the start: adding a medicine is the opting in. */
  medicines: z.boolean().default(true),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export type ReminderSwitch = {
  [Key in keyof ReminderSettings]: ReminderSettings[Key] extends boolean ? Key : never;
}[keyof ReminderSettings];

export const DEFAULT_REMINDERS: ReminderSettings = {
  meals: false,
  mealTimesByPet: {},
  itchScore: false,
  itchScoreTime: '20:00',
  vaccinations: false,
  medicines: true,
};

const USUAL_MEAL_TIMES = [
  ['08:00'],
  ['08:00', '18:00'],
  ['08:00', '13:00', '18:00'],
  ['07:00', '11:00', '15:00', '19:00'],
  ['07:00', '10:00', '13:00', '16:00', '19:00'],
  ['07:00', '10:00', '13:00', '16:00', '19:00', '22:00'],
];

/** The owner's own times, for as long as the pet has that many meals a day. */
export function mealTimesOf(
  pet: { id: string; mealsPerDay: number },
  settings: ReminderSettings,
): string[] {
  const candidates = [settings.mealTimesByPet[pet.id], ...USUAL_MEAL_TIMES];
  return candidates.find((times) => times?.length === pet.mealsPerDay) ?? [];
}
