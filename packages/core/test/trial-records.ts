import type { Reaction } from '../src/diary/feeding/meal';
import type { Challenge, Trial } from '../src/diary/trial/records';
import { namedFood, type Food } from '../src/food/food';
import { foodWith } from './sample-foods';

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
    lengthDays: 56,
    foods: [VENISON],
    endedAt: null,
    ...fields,
  });
}

export function challengeWith(startDay: string, name: string, fields: Partial<Challenge> = {}) {
  return stored({ startDay, food: namedFood(name), stoppedAt: null, kept: false, ...fields });
}

export function scoreOn(day: string, score: number, updatedAt = 0) {
  return stored({ day, score }, updatedAt);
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
