import { expect, test } from 'vitest';
import { sampleDose, sampleMedicine } from '../../../../../packages/core/test/sample-medicines';
import { medicineEntryOf, typedMedicineSchema } from './medicine-entry';

const NOW = Date.parse('2027-02-07T09:00Z');
const interval = { kind: 'interval', unit: 'week', count: '12' };

function submit({ schedule = {}, ...typed }, regimen = null) {
  const shown = medicineEntryOf(regimen, '2027-02-07', 'Asia/Tokyo');
  const named = regimen ? {} : { name: 'Tablet', amount: '½ tablet' };
  const entry = { ...shown, ...named, ...typed, schedule: { ...shown.schedule, ...schedule } };
  const { data, error } = typedMedicineSchema(
    regimen?.medicine ?? null,
    shown,
    () => NOW,
  ).safeParse(entry);
  return data ?? `${error.issues[0].path.join('.')}: ${error.issues[0].message}`;
}

test.each(['0,5 ml', '1.500 IU', '1 1/2 tablets'])(
  'the dose “%s” is kept as it was written',
  (amount) => {
    expect(submit({ amount: ` ${amount} `, schedule: { kind: 'daily' } })).toMatchObject({
      amount,
    });
  },
);

test.each(['12', ' 12 ', '12,0', '１２'])('every “%s” weeks is 12', (count) => {
  expect(submit({ schedule: { ...interval, count } })).toMatchObject({ schedule: { count: 12 } });
});

test.each([
  [{}, 'schedule.kind: Choose how often'],
  [{ amount: ' ' }, 'amount: Enter the dose as your vet wrote it'],
  [
    { schedule: { kind: 'daily', times: ['08:00', '08:00'] } },
    'schedule.times.1: Choose a different time',
  ],
  [{ schedule: { ...interval, count: '1.5' } }, 'schedule.count: Enter a whole number'],
  [{ schedule: { ...interval, unit: '' } }, 'schedule.unit: Choose days, weeks or months'],
  [
    { schedule: { ...interval, firstDueOn: '2027-01-20' } },
    'schedule.firstDueOn: Choose today or later',
  ],
  [
    { schedule: { kind: 'daily' }, end: { isSet: true, day: '2027-02-06' } },
    'end.day: This is before it starts',
  ],
])('%j is refused: %s', (typed, message) => {
  expect(submit(typed)).toBe(message);
});

test('a new amount, typed abroad, leaves the clock and the day of the month alone', () => {
  const schedule = {
    kind: 'interval',
    count: 1,
    unit: 'month',
    firstDueOn: '2027-01-31',
    time: '09:00',
  } as const;
  const { petId, ...fields } = sampleMedicine('pet', { schedule });
  const medicine = { petId, ...fields };
  const regimen = { medicine, doses: [sampleDose(medicine, Date.parse('2027-01-31T09:00Z'))] };
  expect(medicineEntryOf(regimen, '2027-02-07', 'UTC').schedule.firstDueOn).toBe('2027-02-28');
  expect(submit({ amount: '2 chews' }, regimen)).toEqual({ ...fields, amount: '2 chews' });
});

test('a resumed medicine asks for nothing from the time that it was stopped', () => {
  const regimen = { medicine: sampleMedicine('pet', { stoppedAt: 5 }), doses: [] };
  expect(submit({}, regimen)).toMatchObject({ stoppedAt: 5, scheduledAt: 0 });
  expect(submit({ isStopped: false }, regimen)).toMatchObject({
    stoppedAt: null,
    scheduledAt: NOW,
  });
});
