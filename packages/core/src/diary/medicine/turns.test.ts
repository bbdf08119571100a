import { describe, expect, test } from 'vitest';
import { MEDICINE_ID, sampleDose, sampleMedicine } from '../../../test/sample-medicines';
import { momentAt } from '../../values/moment';
import { concernsAbout, newDose } from './concerns';
import { doubledDoses } from './spacing';
import { standingOf } from './standing';
import { nextTurn, passedTurn } from './turns';

/** "01-07 08:00" in 2027, in UTC. */
const at = (time) => Date.parse(`2027-${time.replace(' ', 'T')}Z`);
const shown = (turn) => turn && new Date(turn.at).toISOString().slice(5, 16).replace('T', ' ');
const daily = (...times) => ({ schedule: { kind: 'daily', times } });
const every = (count, unit, firstDueOn, time = '09:00') => ({
  schedule: { kind: 'interval', count, unit, firstDueOn, time },
});
const asNeeded = (gapHours, mostADay) => ({ schedule: { kind: 'as-needed', gapHours, mostADay } });

/** Insulin at 8:00 and 20:00 unless changed, with a dose logged at each time. "!" skips it. */
function after(times, changes = {}) {
  const regimen = { medicine: { id: MEDICINE_ID, ...sampleMedicine('pet', changes) }, doses: [] };
  for (const time of times) {
    const dose = newDose(regimen, momentAt(at(time.replace('!', '')), 'UTC'));
    regimen.doses.push({ ...dose, outcome: time.startsWith('!') ? 'skipped' : 'given' });
  }
  return regimen;
}

const changed = ({ medicine, doses }, changes) => ({
  medicine: { ...medicine, ...changes },
  doses,
});

function concernsAt(time, regimen, others = []) {
  const dose = newDose(regimen, momentAt(at(time), 'UTC'));
  const facts = { ...regimen, petsDoses: [...regimen.doses, ...others], now: dose.at };
  return concernsAbout(dose, facts).map(({ code }) => code);
}

describe('a daily medicine', () => {
  test.each([
    ['nothing logged', [], '01-07 16:59', '01-07 08:00'],
    ['a turn that has passed', [], '01-07 17:00', '01-07 20:00'],
    ['an early dose', ['01-07 06:00'], '01-07 08:00', '01-07 20:00'],
    ['a very late dose', ['01-07 15:00'], '01-07 15:01', '01-07 20:00'],
    [
      'an evening dose before going out',
      ['01-07 08:00', '01-07 16:00'],
      '01-07 20:00',
      '01-08 08:00',
    ],
    ['an evening dose after midnight', ['01-08 00:30'], '01-08 00:31', '01-08 08:00'],
    ['a doubled dose', ['01-07 08:00', '01-07 08:20'], '01-07 09:00', '01-07 20:00'],
    ['a skipped dose', ['!01-07 08:00'], '01-07 09:00', '01-07 20:00'],
    ['a dose from a clock that is a day ahead', ['01-08 08:00'], '01-07 19:00', '01-07 20:00'],
  ])('after %s', (_case, times, now, next) => {
    expect(shown(nextTurn(after(times), at(now)))).toBe(next);
  });

  test.each([
    [{ scheduledAt: at('01-07 08:40') }, '01-07 09:00', '01-07 08:00'],
    [{ scheduledAt: at('01-07 15:00') }, '01-07 15:00', '01-07 20:00'],
    [{ startDay: '2027-02-01' }, '01-07 09:00', '02-01 08:00'],
    [{ lastDay: '2027-01-06' }, '01-07 00:30', '01-06 20:00'],
    [{ lastDay: '2027-01-06' }, '01-07 08:00', null],
    [{ stoppedAt: at('01-07 07:00') }, '01-07 08:00', null],
    [{ timeZone: 'Europe/London' }, '03-28 06:00', '03-28 07:00'],
    [{ timeZone: 'America/New_York', ...daily('02:30') }, '03-14 06:00', '03-14 07:30'],
  ])('with %j, at %s is next due %s', (changes, now, next) => {
    expect(shown(nextTurn(after([], changes), at(now)))).toBe(next);
  });

  test('is asked for once in the hour that the clocks repeat', () => {
    const regimen = after(['11-07 05:30'], { timeZone: 'America/New_York', ...daily('01:30') });
    expect(shown(nextTurn(regimen, at('11-07 06:30')))).toBe('11-08 06:30');
  });

  test('isn’t asked for again when its times are moved', () => {
    const regimen = changed(after(['01-07 08:00']), daily('09:30', '21:30'));
    expect(shown(nextTurn(regimen, at('01-07 09:30')))).toBe('01-07 21:30');
  });

  test('loses no turn to an early dose of the schedule before', () => {
    const regimen = changed(after(['01-07 08:00'], every(1, 'week', '2027-01-09')), daily('08:00'));
    expect(shown(nextTurn(regimen, at('01-09 08:00')))).toBe('01-09 08:00');
  });

  test.each([daily('08:00'), every(2, 'day', '2027-01-08', '08:00')])(
    'steps down to %j with no alarm',
    (less) => {
      expect(concernsAt('01-08 07:50', changed(after(['01-07 20:10']), less))).toEqual([]);
    },
  );

  test('names a turn that passed unlogged, until the next is logged', () => {
    expect(shown(passedTurn(after(['01-06 20:00']), at('01-07 19:00')))).toBe('01-07 08:00');
    expect(passedTurn(after(['01-07 19:00']), at('01-07 19:01'))).toBeNull();
  });
});

describe('a treatment at intervals', () => {
  const monthly = every(1, 'month', '2027-01-31');
  test.each([
    ['stays due until it is logged', monthly, [], '01-31 09:00'],
    ['falls on the last day of a short month', monthly, ['01-31 18:00'], '02-28 09:00'],
    ['returns to the 31st', monthly, ['01-31 18:00', '02-28 07:00'], '03-31 09:00'],
    ['counts from a late dose', monthly, ['02-10 12:00'], '03-10 09:00'],
    ['counts from an early dose', monthly, ['01-25 12:00'], '02-25 09:00'],
    ['isn’t put off by a doubled dose', monthly, ['01-31 09:00', '01-31 10:00'], '02-28 09:00'],
    ['moves on when skipped ahead of time', monthly, ['!01-20 12:00'], '02-28 09:00'],
    ['is 84 days for 12 weeks', every(12, 'week', '2027-01-07'), ['01-07 09:00'], '04-01 09:00'],
    [
      'keeps its days past midnight',
      every(2, 'day', '2027-01-07', '22:00'),
      ['01-08 00:30'],
      '01-09 22:00',
    ],
  ])('%s', (_case, schedule, times, next) => {
    expect(shown(nextTurn(after(times, schedule), at('06-01 00:00')))).toBe(next);
  });

  test('takes the next date that the owner sets', () => {
    const regimen = changed(after(['01-31 09:00'], monthly), every(1, 'month', '2027-02-21'));
    expect(shown(nextTurn(regimen, at('02-01 00:00')))).toBe('02-21 09:00');
  });
});

test.each([
  [{}, ['01-06 20:00'], '01-07 08:00', []],
  [{}, ['01-07 08:00'], '01-07 08:10', ['already-given']],
  [{}, ['01-07 12:00'], '01-07 20:00', ['given-recently']],
  [{}, ['01-07 08:00'], '01-07 16:00', ['given-recently', 'early']],
  [{}, ['01-06 20:00'], '01-07 14:30', ['late']],
  [{}, ['!01-07 07:50'], '01-07 08:00', ['skipped']],
  [{}, ['!01-07 16:00'], '01-07 20:00', []],
  [{}, ['01-08 08:00'], '01-07 08:00', ['dated-ahead']],
  [{ stoppedAt: at('01-07 07:00') }, [], '01-07 08:00', ['stopped']],
  [{ lastDay: '2027-01-06' }, [], '01-07 08:00', ['outside-course']],
  [daily('08:00', '10:00', '20:00'), ['01-07 20:00'], '01-07 23:00', ['already-given']],
  [every(1, 'month', '2027-01-07'), ['01-07 09:00'], '01-15 09:00', ['already-given', 'early']],
  [every(1, 'month', '2027-01-07'), ['01-07 09:00'], '02-05 09:00', ['early']],
  [asNeeded(8, null), ['01-07 08:00'], '01-07 15:50', ['given-recently']],
  [asNeeded(8, null), ['01-07 08:00'], '01-07 16:00', []],
  [asNeeded(null, 2), ['01-06 20:00', '01-07 08:00'], '01-07 16:00', ['daily-limit']],
])('with %j and doses at %j, one at %s raises %j', (changes, times, now, codes) => {
  expect(concernsAt(now, after(times, changes))).toEqual(codes);
});

test.each([
  ['INSULIN', '01-07 07:30', true],
  ['Insulin', '01-06 20:00', false],
  ['Thyroid tablet', '01-07 07:30', false],
])('a dose of another entry, %s at %s, doubles the 8:00 insulin: %s', (name, time, isDoubled) => {
  const regimen = after([], daily('08:00'));
  const other = sampleDose({ ...regimen.medicine, id: 'other', name }, at(time));
  expect(concernsAt('01-07 08:00', regimen, [other])).toEqual(isDoubled ? ['already-given'] : []);
  expect(doubledDoses([other, sampleDose(regimen.medicine, at('01-07 08:00'))])).toHaveLength(
    Number(isDoubled),
  );
});

test.each([
  [{}, ['01-06 20:00'], '01-07 00:30', { isForToday: true, isWaiting: false }],
  [{}, ['01-07 08:00'], '01-07 12:00', { isForToday: true, isWaiting: false }],
  [{}, ['01-06 20:00'], '01-07 09:30', { isWaiting: true, isOverdue: true }],
  [daily('19:00'), ['01-06 19:00'], '01-07 09:00', { isWaiting: true, isOverdue: false }],
  [every(1, 'month', '2027-01-07'), [], '01-06 22:00', { isForToday: false }],
  [every(1, 'month', '2027-01-07'), [], '01-07 22:00', { isWaiting: true, isOverdue: false }],
  [every(1, 'month', '2027-01-07'), [], '01-08 07:00', { isWaiting: true, isOverdue: true }],
  [asNeeded(8, null), ['01-06 08:00'], '01-07 09:00', { isForToday: false }],
])('with %j and doses at %j, the card at %s has %j', (changes, times, now, standing) => {
  expect(standingOf(after(times, changes), at(now), 'UTC')).toMatchObject(standing);
});
