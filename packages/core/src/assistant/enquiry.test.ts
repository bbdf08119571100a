import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { sampleMedicine } from '../../test/sample-medicines';
import { sampleMeal, samplePet, sampleSymptom } from '../../test/sample-records';
import { askAssistant } from '../api/assistant';
import { HOUR_MS, MINUTE_MS } from '../values/days';
import { enquiryOf } from './enquiry';

const now = Date.parse('2027-03-10T12:00Z');
const pet = samplePet({
  species: 'dog',
  birthDate: '2025-01-01',
  weightKg: 20,
  sensitivities: ['beef'],
});

const enquire = (circumstances) =>
  enquiryOf('More?', {
    pet,
    meals: [],
    symptoms: [],
    messages: [],
    medicines: [],
    scannedFood: null,
    now,
    timeZone: 'UTC',
    ...circumstances,
  });

test('holds the profile and the last ten meals and symptoms, and no name, note or photo', () => {
  const reaction = { kind: 'itching', severity: 2 };
  const foods = [
    { ...foodWith({ name: 'Stew', ingredients: ['lamb'] }), amount: { grams: 90 }, kcalPerKg: 900 },
  ];
  const meals = Array.from({ length: 12 }, (_, hours) => ({
    ...sampleMeal(),
    at: now - hours * HOUR_MS,
    foods,
    reaction,
    note: 'At the sitter’s',
  }));
  const symptoms = meals.map(({ at, note }) =>
    sampleSymptom('pet', { at, note, photoId: 'photo' }),
  );

  const medicines = [sampleMedicine('pet'), sampleMedicine('pet', { name: 'Drops', stoppedAt: 1 })];

  expect(enquire({ meals, symptoms, medicines }).pet).toEqual({
    species: 'dog',
    ageMonths: 26,
    weightKg: 20,
    sensitivities: ['beef'],
    recentMeals: Array.from({ length: 10 }, (_, hoursAgo) => ({
      hoursAgo,
      foods: [{ name: 'Stew', grams: 90 }],
      eatenShare: 1,
      reaction,
    })),
    recentSymptoms: Array.from({ length: 10 }, (_, hoursAgo) => ({
      hoursAgo,
      signs: ['vomiting'],
      severity: 1,
      stool: null,
    })),
    medicines: ['Insulin'],
    scannedFood: null,
  });
});

test('continues the last hour’s conversation, starting at a question', () => {
  const messages = [
    { role: 'assistant', text: 'A little.', at: now - MINUTE_MS },
    { role: 'user', text: 'Rice?', at: now - 2 * MINUTE_MS },
    { role: 'assistant', text: 'Yes.', at: now - HOUR_MS },
    { role: 'user', text: 'Peas?', at: now - HOUR_MS - 1 },
  ];
  expect(enquire({ messages }).earlier).toEqual([
    { role: 'user', text: 'Rice?' },
    { role: 'assistant', text: 'A little.' },
  ]);
});

test('stays valid when another member’s clock was ahead', () => {
  const enquiry = enquire({
    pet: { ...pet, birthDate: '2027-03-11' },
    meals: [{ ...sampleMeal(), at: now + 5 * HOUR_MS }],
  });
  expect(askAssistant.input.parse(enquiry)).toMatchObject(enquiry);
});
