import type { Reaction } from '../src/diary/feeding/meal';
import type { Symptom } from '../src/diary/symptoms/symptom';
import type { Challenge, Trial } from '../src/diary/trial/records';
import { namedFood, type Food } from '../src/food/food';
import { foodWith } from './sample-foods';
import { sampleSymptom } from './sample-records';

let count = 0;

function stored<Fields>(fields: Fields, updatedAt = 0) {
  count += 1;
  const marks = {
    id: `id-${count}`,
    authorId: null,
    updatedAt,
    syncState: 'synced' as const,
    needsUpdate: false,
  };
  return { ...marks, petId: 'pet', ...fields };
}

export function scannedFood(name: string, ingredients: string[], scanId = name): Food {
  return foodWith({ name, ingredients }, { scanId });
}

export const VENISON = scannedFood('Venison kibble', ['Venison', 'Potatoes']);

export function trialWith(fields: Partial<Trial> = {}) {
  return stored({
    createdAt: 0,
    startDay: '2027-03-01',
    startedAt: null,
    lengthDays: 56,
    foods: [VENISON],
    endedAt: null,
    ...fields,
  });
}

export function challengeWith(startDay: string, name: string, fields: Partial<Challenge> = {}) {
  return stored({
    startDay,
    startedAt: null,
    food: namedFood(name),
    stoppedAt: null,
    kept: false,
    ...fields,
  });
}

export function scoreOn(day: string, score: number, updatedAt = 0) {
  return stored({ day, at: null, score }, updatedAt);
}

export function mealAt(time: string | number, foods: Food[], reaction: Reaction | null = null) {
  return stored({
    at: new Date(time).getTime(),
    utcOffsetMinutes: null,
    foods: foods.map((food) => ({
      ...food,
      amount: { grams: 100 },
      kcalPerKg: null,
      usualKcalPerKg: null,
    })),
    eatenShare: 1,
    reaction,
    note: null,
  });
}

export function symptomAt(time: string | number, fields: Partial<Symptom> = {}) {
  return stored(sampleSymptom('pet', { at: new Date(time).getTime(), ...fields }));
}
