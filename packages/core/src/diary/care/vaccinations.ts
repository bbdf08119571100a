import { addMonths, daysBetween } from '../../values/days';
import type { Day } from '../../values/schemas';
import type { Care, CareDetail } from './care';
import { keyOfName } from './names';

const DUE_SOON_DAYS = 30;
export const USUAL_TERMS_IN_YEARS = [1, 3];

export type Vaccination = Extract<CareDetail, { kind: 'vaccination' }>;

export interface NextDose {
  name: string;
  dueOn: Day;
  /** Negative once overdue. */
  daysLeft: number;
  status: 'overdue' | 'due' | 'later';
}

/** Words that say which dose it was, and not of what. */
const DOSE_WORDS =
  /\b(booster|vaccin(e|ation)|shot|jab|annual|yearly|(first|second|third|\d(st|nd|rd|th))|dose(\s*\d)?|\d[\s-]*(year|yr))s?\b|#\s*\d/gi;

function vaccineKey(name: string): string {
  return keyOfName(name.replace(DOSE_WORDS, '')) || keyOfName(name);
}

/** The last dose of each vaccine: a booster settles the due date of the dose before it. */
export function latestVaccinations(care: Care[]): Vaccination[] {
  const doses = [...care]
    .sort((first, second) => first.at - second.at)
    .flatMap(({ detail }) => (detail.kind === 'vaccination' ? [detail] : []));
  return [...new Map(doses.map((dose) => [vaccineKey(dose.name), dose])).values()];
}

/** Every dose still to come, soonest first. */
export function nextDoses(care: Care[], today: Day): NextDose[] {
  return latestVaccinations(care)
    .flatMap(({ name, dueOn }): NextDose[] => {
      if (dueOn === null) return [];
      const daysLeft = daysBetween(today, dueOn);
      const upcoming = daysLeft <= DUE_SOON_DAYS ? 'due' : 'later';
      return [{ name, dueOn, daysLeft, status: daysLeft < 0 ? 'overdue' : upcoming }];
    })
    .sort((first, second) => first.daysLeft - second.daysLeft);
}

/** Null when its due date isn't a usual number of years after it was given. */
export function termInYears({ givenOn, dueOn }: Vaccination): number | null {
  return USUAL_TERMS_IN_YEARS.find((years) => addMonths(givenOn, 12 * years) === dueOn) ?? null;
}

/** The same vaccine again, for the same term if that was a usual one. */
export function repeated(last: Vaccination, givenOn: Day): Vaccination {
  const years = termInYears(last);
  return { ...last, givenOn, dueOn: years === null ? null : addMonths(givenOn, 12 * years) };
}
