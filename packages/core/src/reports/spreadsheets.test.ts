import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { sampleDose, sampleMedicine } from '../../test/sample-medicines';
import { sampleMeal } from '../../test/sample-records';
import { mealAt, symptomAt } from '../../test/trial-records';
import { careCsv, dosesCsv, mealsCsv, symptomsCsv } from './spreadsheets';

const OPTIONS = {
  petName: () => 'Łatka',
  authorName: () => 'Owner',
  timeZone: 'America/Los_Angeles',
  decimalComma: false,
};
const at = Date.parse('2027-01-08T02:30Z');

const rowsOf = (csv) => Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;
const mealRows = (fields) =>
  rowsOf(mealsCsv([{ id: 'one', ...sampleMeal('pet', { at, ...fields }) }], OPTIONS));

test('a mixed meal has a row for each food, and unknown calories stay blank', () => {
  const foods = [
    {
      ...foodWith({ name: 'Pâté', ingredients: ['duck', 'rice'] }),
      amount: { grams: 85 },
      kcalPerKg: 850,
    },
    { ...foodWith({ name: 'Leftovers', ingredients: [] }), amount: { grams: 20 }, kcalPerKg: null },
  ];
  expect(mealRows({ foods, reaction: { kind: 'itching', severity: 2 } })).toMatchObject([
    {
      pet: 'Łatka',
      date: '2027-01-07',
      time: '18:30',
      kcal: '72.25',
      reaction: 'itching',
      meal_id: 'one',
    },
    { food: 'Leftovers', kcal: '', reaction: '', meal_id: 'one' },
  ]);
});

test.each(['=1+1', '+1', '-1', '@A1', '\t=1', ' =1', '=1\n+2'])(
  'the note %j stays text',
  (note) => {
    expect(mealRows({ note })[0].note).toBe(`'${note}`);
  },
);

test('any note comes back whole, in its own cell', () => {
  const text = fc.string({ unit: fc.constantFrom('"', ',', ';', '\n', '\r', 'é', '🤮', ' ') });
  fc.assert(
    fc.property(text, (note) => {
      expect(mealRows({ note })).toMatchObject([{ note, meal_id: 'one' }]);
    }),
  );
});

test('with a decimal comma, cells are split by semicolons', () => {
  const care = [
    { at, utcOffsetMinutes: null, detail: { kind: 'weight', weightKg: 4.2184 } },
    {
      at,
      utcOffsetMinutes: null,
      detail: { kind: 'vaccination', name: 'Rabies', givenOn: '2027-01-08', dueOn: null },
    },
  ];
  expect(careCsv(care, { ...OPTIONS, decimalComma: true }).split('\r\n')).toEqual([
    '\ufeffpet;date;time;type;minutes;distance_km;weight_kg;vaccine;due_date;logged_by',
    'Łatka;2027-01-07;18:30;weight;;;4,218;;;Owner',
    'Łatka;2027-01-08;;vaccination;;;;Rabies;;Owner',
  ]);
});

test('symptoms and reactions to meals share one sheet, in order', () => {
  const meal = mealAt(at, [], { kind: 'itching', severity: 2 });
  const symptoms = [
    symptomAt(at - 1, { signs: ['wind', 'diarrhoea'], stool: 'mushy', note: '=1+1' }),
    symptomAt(at + 1, { signs: [], stool: 'firm' }),
  ];
  expect(rowsOf(symptomsCsv({ meals: [meal, mealAt(at, [])], symptoms }, OPTIONS))).toMatchObject([
    { date: '2027-01-07', signs: 'diarrhoea, wind', stool_score: '6', note: "'=1+1", meal_id: '' },
    { time: '18:30', signs: 'itching', severity: '2', stool: '', meal_id: meal.id },
    { signs: '', severity: '', stool: 'firm', stool_score: '2' },
  ]);
});

test('a dose is exported as it was written, by the clock that it was logged on', () => {
  const dose = sampleDose(sampleMedicine('pet', { amount: '0,5 ml' }), at, { note: '=spat' });
  expect(dosesCsv([dose], OPTIONS).split('\r\n')).toEqual([
    '\ufeffpet,date,time,medicine,dose,outcome,note,logged_by',
    `Łatka,2027-01-08,02:30,Insulin,"0,5 ml",given,"'=spat",Owner`,
  ]);
});
