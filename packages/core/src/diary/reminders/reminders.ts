import type { Day } from '../../values/schemas';
import type { Regimen } from '../medicine/turns';
import type { ReminderSettings } from './settings';

/** What the records say about one pet. */
export interface PetAgenda {
  id: string;
  name: string;
  mealsPerDay: number;
  recentMealsAt: readonly number[];
  /** The first day of a trial that hasn't ended. */
  trialStartDay: Day | null;
  scoredDays: readonly Day[];
  vaccinations: readonly { name: string; dueOn: Day }[];
  regimens: readonly Regimen[];
}

export interface Agenda {
  settings: ReminderSettings;
  pets: readonly PetAgenda[];
}

/** What each kind says, besides its time and pet. */
interface Details {
  meal: object;
  'itch-score': object;
  /** Of a medicine that is given every day. */
  dose: { medicine: string };
  /** Of one that is given days, weeks or months apart. */
  treatment: { medicine: string; daysLeft: number };
  vaccination: { vaccine: string; daysLeft: number };
}

export type ReminderKind = keyof Details;
export type Timed<Kind extends ReminderKind> = Details[Kind] & { at: number };
export type Reminder<Kind extends ReminderKind = ReminderKind> = {
  [Each in Kind]: Timed<Each> & { kind: Each; pet: PetAgenda };
}[Kind];
