import { blankPlan, newMainFood, type Plan } from '../src/diary/feeding/plan';
import { resolvePlan } from '../src/diary/feeding/portions';
import type { Product } from '../src/food/product';
import type { Pet } from '../src/pets/pet';
import { foodWith } from './sample-foods';
import { samplePet } from './sample-records';

export const DOG = samplePet({ name: 'Biscuit', species: 'dog', sex: 'male', weightKg: 20 });

export function mainFood(product: Partial<Product>, scanId: string | null = null) {
  const origin = scanId === null && !product.ingredients ? 'name' : 'label-text';
  return newMainFood({
    ...foodWith({ name: 'Kibble', ...product }, { scanId, origin }),
    kcalPerKg: null,
  });
}

export function twoPouches(kcalPerKg: number | null) {
  const size = { unit: 'pouch', kcal: null, grams: 85 } as const;
  return { ...mainFood({ name: 'Pouch', kcalPerKg }), perDay: { count: 2, size } };
}

/** For a dog whose estimate is 1059 kcal, fed twice a day. */
export function resolved(choices: Partial<Plan>, pet: Partial<Pet> = {}) {
  const plan = { ...blankPlan('pet'), ...choices };
  return resolvePlan({ plan, pet: { ...DOG, ...pet }, today: '2027-01-07' });
}
