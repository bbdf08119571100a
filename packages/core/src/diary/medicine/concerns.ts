import { DAY_MS, dayOf, MINUTE_MS } from '../../values/days';
import type { Moment } from '../../values/moment';
import { wasGiven, type Dose, type Medicine } from './records';
import { crowds, doubles, shortestGapMs } from './spacing';
import { dueAtOf, nextTurn, type Regimen } from './turns';

/** Phones that keep their own time differ by less than this. */
export const CLOCK_TOLERANCE_MS = 30 * MINUTE_MS;

/** A reason to ask before a dose is logged. None ever forbids it: the log says what happened. */
export type Concern<Logged extends Dose = Dose> =
  | { code: 'already-given' | 'given-recently' | 'skipped' | 'dated-ahead'; other: Logged }
  | { code: 'daily-limit'; mostADay: number }
  | { code: 'early' | 'late'; dueAt: number }
  | { code: 'stopped' | 'outside-course' };

export function newDose(regimen: Regimen<Medicine & { id: string }>, moment: Moment): Dose {
  const { id, petId, name, amount, schedule } = regimen.medicine;
  const dueAt = dueAtOf(regimen, moment.at);
  return {
    ...moment,
    petId,
    medicineId: id,
    name,
    amount,
    schedule,
    dueAt,
    outcome: 'given',
    note: null,
  };
}

function againstOthers<Logged extends Dose>(
  dose: Dose,
  others: readonly Logged[],
  now: number,
): Concern<Logged>[] {
  const isOwn = ({ medicineId }: Dose) => medicineId === dose.medicineId;
  const nearestFirst = [...others].sort(
    (first, second) => Math.abs(first.at - dose.at) - Math.abs(second.at - dose.at),
  );
  const checks = [
    ['already-given', (other: Dose) => wasGiven(other) && doubles(dose, other)],
    ['given-recently', (other: Dose) => wasGiven(other) && crowds(dose, other)],
    [
      'skipped',
      (other: Dose) =>
        !wasGiven(other) && isOwn(other) && other.dueAt !== null && other.dueAt === dose.dueAt,
    ],
    [
      'dated-ahead',
      (other: Dose) => wasGiven(other) && isOwn(other) && other.at > now + CLOCK_TOLERANCE_MS,
    ],
  ] as const;
  for (const [code, applies] of checks) {
    const other = nearestFirst.find(applies);
    if (other) return [{ code, other }];
  }
  return [];
}

function againstSchedule({ at, dueAt }: Dose, regimen: Regimen): Concern<never>[] {
  const { schedule, timeZone, startDay, lastDay, stoppedAt } = regimen.medicine;
  if (stoppedAt !== null) return at < stoppedAt ? [] : [{ code: 'stopped' }];

  const turn = nextTurn(regimen, at);
  if (turn && turn.opensAt <= at) {
    const following = schedule.kind === 'daily' && nextTurn(regimen, turn.closesAt);
    const isLate = following && following.at - at < (shortestGapMs(schedule) ?? 0) / 2;
    return isLate ? [{ code: 'late', dueAt: following.at }] : [];
  }
  if (turn?.at === dueAt) return [{ code: 'early', dueAt: turn.at }];

  const day = dayOf(at, timeZone);
  if (day < startDay || day > (lastDay ?? day) || (!turn && schedule.kind !== 'as-needed'))
    return [{ code: 'outside-course' }];

  if (schedule.kind !== 'as-needed' || schedule.mostADay === null) return [];
  const lately = regimen.doses.filter((dose) => wasGiven(dose) && Math.abs(at - dose.at) < DAY_MS);
  return lately.length < schedule.mostADay
    ? []
    : [{ code: 'daily-limit', mostADay: schedule.mostADay }];
}

/** The gravest first. `petsDoses` are those of every medicine, since one may have been added twice. */
export function concernsAbout<Logged extends Dose>(
  dose: Dose,
  { medicine, petsDoses, now }: { medicine: Medicine; petsDoses: readonly Logged[]; now: number },
): Concern<Logged>[] {
  if (!wasGiven(dose)) return [];
  const doses = petsDoses.filter(({ medicineId }) => medicineId === dose.medicineId);
  return [...againstOthers(dose, petsDoses, now), ...againstSchedule(dose, { medicine, doses })];
}
