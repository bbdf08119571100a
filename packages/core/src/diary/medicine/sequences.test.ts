import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MEDICINE_ID, sampleMedicine } from '../../../test/sample-medicines';
import { addDays, dayOf, instantOf, MINUTE_MS } from '../../values/days';
import { unique } from '../../values/lists';
import { momentAt } from '../../values/moment';
import { concernsAbout, newDose } from './concerns';
import { coursesOf } from './courses';
import { wasGiven } from './records';
import { doubledDoses } from './spacing';
import { nextTurn } from './turns';

const HOUR = 60;
const zones = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Santiago',
);
/** Each a few days before a month's end, or before the clocks change in one of those zones. */
const starts = fc.constantFrom(
  '2027-01-29',
  '2027-03-11',
  '2027-03-26',
  '2027-04-01',
  '2027-09-02',
  '2027-10-29',
  '2027-11-04',
);

/** Each with the minutes under which two doses are, to anyone, a double dose. */
const schedules = fc.constantFrom(
  [{ kind: 'daily', times: ['08:00', '20:00'] }, 5 * HOUR],
  [{ kind: 'daily', times: ['11:45', '23:45'] }, 5 * HOUR],
  [{ kind: 'daily', times: ['01:30'] }, 10 * HOUR],
  [{ kind: 'daily', times: ['00:00', '08:00', '16:00'] }, 3 * HOUR],
  [{ kind: 'interval', count: 2, unit: 'day', time: '22:00' }, 20 * HOUR],
  [{ kind: 'interval', count: 1, unit: 'month', time: '09:00' }, 240 * HOUR],
);

const member = fc.constantFrom(0, 1);
const steps = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 14 * HOUR }) }) },
    {
      weight: 4,
      arbitrary: fc.record({
        member,
        log: fc.constantFrom('given', 'given', 'skipped'),
        zone: zones,
      }),
    },
    { weight: 2, arbitrary: fc.constant({ sync: true }) },
    fc.record({ member, undo: fc.constant(true) }),
    fc.record({ reschedule: schedules, zone: zones }),
    fc.record({ stop: fc.boolean() }),
    fc.record({ amount: fc.constantFrom('1 unit', '3 units') }),
  ),
  { maxLength: 40, size: 'max' },
);

function prescribed([schedule], timeZone, now) {
  const day = dayOf(now, timeZone);
  return { schedule: { ...schedule, firstDueOn: day }, timeZone, scheduledAt: now };
}

test('whatever two members do, no dose is doubled unasked, and none that was doubled goes unflagged', () => {
  fc.assert(
    fc.property(
      schedules,
      zones,
      starts,
      steps,
      (first, timeZone, start, script: Record<string, never>[]) => {
        let now = Date.parse(start);
        let doubleMs = first[1] * MINUTE_MS;
        let medicine = {
          id: MEDICINE_ID,
          ...sampleMedicine('pet', prescribed(first, timeZone, now)),
        };
        let phones = [[], []];

        function log(doses, outcome, zone) {
          const waiting = nextTurn({ medicine, doses }, now);
          const dose = { ...newDose({ medicine, doses }, momentAt(now, zone)), outcome, doubleMs };
          const asked = concernsAbout(dose, { medicine, petsDoses: doses, now }).map(
            ({ code }) => code,
          );
          const isDoubledBy = (other) =>
            wasGiven(dose) &&
            wasGiven(other) &&
            now - other.at < Math.min(doubleMs, other.doubleMs);
          const everyones = unique(phones.flat());

          if (doses.some(isDoubledBy)) expect(asked).toContain('already-given');
          if (everyones.some(isDoubledBy))
            expect(doubledDoses([...everyones, dose]).flat()).toContain(dose);
          if (wasGiven(dose) && medicine.stoppedAt !== null) expect(asked).toContain('stopped');

          doses.push(dose);
          const next = nextTurn({ medicine, doses }, now);
          if (next)
            expect(next.opensAt, 'Nothing is due straight after a dose').toBeGreaterThan(now);
          if (wasGiven(dose) && waiting?.opensAt > now && asked.length === 0)
            expect(next, 'No later turn is used up unasked').toEqual(waiting);
        }

        for (const step of script) {
          now += (step.wait ?? 1) * MINUTE_MS;
          if (step.log) log(phones[step.member], step.log, step.zone);
          if (step.sync) phones = phones.map(() => unique(phones.flat()));
          if (step.undo)
            phones = phones.map((doses) =>
              doses.filter((dose) => dose !== phones[step.member].at(-1)),
            );
          if (step.amount) medicine = { ...medicine, amount: step.amount };
          if ('stop' in step) medicine = { ...medicine, stoppedAt: step.stop ? now : null };
          if (step.reschedule) {
            medicine = { ...medicine, ...prescribed(step.reschedule, step.zone, now) };
            doubleMs = step.reschedule[1] * MINUTE_MS;
          }
          const turn = nextTurn({ medicine, doses: phones[0] }, now);
          expect(turn === null, 'A turn is to come unless it is stopped').toBe(
            medicine.stoppedAt !== null,
          );
          expect(nextTurn({ medicine, doses: phones[0].toReversed() }, now)).toEqual(turn);
        }

        for (const amount of ['1 unit', '2 units', '3 units']) {
          const courses = coursesOf(phones[0], timeZone).filter(
            (course) => course.amount === amount,
          );
          expect(courses.reduce((sum, { given }) => sum + given, 0)).toBe(
            phones[0].filter((dose) => wasGiven(dose) && dose.amount === amount).length,
          );
        }
      },
    ),
    { numRuns: Number(process.env.MEDICINE_RUNS ?? 40) },
  );
}, 120_000);

test('an owner who gives each dose within half an hour is asked for every one, once, and never questioned', () => {
  const dailies = schedules.filter(([{ kind }]) => kind === 'daily');
  const lateness = fc.array(fc.integer({ min: -29, max: 29 }), { minLength: 18, maxLength: 18 });
  fc.assert(
    fc.property(dailies, zones, starts, lateness, ([schedule], timeZone, startDay, minutesLate) => {
      const medicine = {
        id: MEDICINE_ID,
        ...sampleMedicine('pet', { schedule, timeZone, startDay }),
      };
      const doses = [];
      for (const minutes of minutesLate) {
        const now = nextTurn({ medicine, doses }, doses.at(-1)?.at ?? 0).at + minutes * MINUTE_MS;
        const dose = newDose({ medicine, doses }, momentAt(now, 'UTC'));
        expect(concernsAbout(dose, { medicine, petsDoses: doses, now })).toEqual([]);
        doses.push(dose);
      }
      const everyTime = minutesLate.flatMap((_minutes, day) =>
        schedule.times.map((time) => instantOf(addDays(startDay, day), time, timeZone)),
      );
      expect(doses.map(({ dueAt }) => dueAt)).toEqual(everyTime.slice(0, doses.length));
      expect(doubledDoses(doses)).toEqual([]);
    }),
    { numRuns: Number(process.env.MEDICINE_RUNS ?? 20) },
  );
}, 120_000);
