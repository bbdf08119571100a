import type { Amount } from '../src/diary/feeding/amount';
import type { Meal, MealFood } from '../src/diary/feeding/meal';
import type { Symptom } from '../src/diary/symptoms/symptom';
import type { Food } from '../src/food/food';
import type { Pet } from '../src/pets/pet';
import { foodWith } from './sample-foods';

export function samplePet(overrides: Partial<Pet> = {}): Pet {
  return {
    name: 'Miso',
    species: 'cat',
    birthDate: '2020-03-01',
    sex: 'female',
    neutered: true,
    breeding: 'none',
    weightKg: 4.2,
    roughBirthDate: null,
    adultWeightKg: null,
    weightGoal: null,
    activity: 'normal',
    bodyScore: 5,
    sensitivities: [],
    limits: [],
    prescriptions: [],
    mealsPerDay: 2,
    photoId: null,
    ...overrides,
  };
}

/** A bare number is in grams. */
export function served(
  food: Food,
  amount: number | Amount,
  kcalPerKg: number | null = null,
): MealFood {
  const measured = typeof amount === 'number' ? { grams: amount } : amount;
  return { ...food, amount: measured, kcalPerKg, usualKcalPerKg: null };
}

export function sampleMeal(petId: string, overrides: Partial<Meal> = {}): Meal {
  const ingredients = ['Salmon', 'Rice', 'Peas', 'Salmon oil', 'Minerals', 'Taurine'];
  return {
    petId,
    at: Date.parse('2027-01-07T08:00Z'),
    utcOffsetMinutes: null,
    foods: [served(foodWith({ name: 'Salmon kibble', ingredients }), 30, 3800)],
    eatenShare: 1,
    reaction: null,
    note: null,
    ...overrides,
  };
}

export function sampleSymptom(petId: string, overrides: Partial<Symptom> = {}): Symptom {
  return {
    petId,
    at: Date.parse('2027-01-07T09:00Z'),
    utcOffsetMinutes: null,
    signs: ['vomiting'],
    severity: 1,
    stool: null,
    note: null,
    photoId: null,
    ...overrides,
  };
}
