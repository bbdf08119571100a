import { daysBetween } from '../../values/days';
import type { Day } from '../../values/schemas';
import type { Care, CareDetail } from './care';

const DUE_SOON_DAYS = 30;

type Vaccination = Extract<CareDetail, { kind: 'vaccination' }>;

export interface NextDose {
  name: string;
  dueOn: Day;
  /** Negative once overdue. */
  daysLeft: number;
  status: 'overdue' | 'due' | 'later';
}

function vaccineKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.-]/g, '');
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
