import { amountOf, gramsOf } from '../../diary/feeding/amount';
import type { MealFood } from '../../diary/feeding/meal';
import type { FixedFood } from '../../diary/feeding/plan';
import type { Food } from '../../food/food';
import { foodName } from '../../food/food-name';
import { allListed } from '../../food/product';
import { labelOf } from '../../reading/scan/label';
import { photoIdsIn } from '../../reading/scan/scan';
import { RECORD_TYPES, type RecordType, type Stored } from '../record-types';

function labelFields(scan: Stored<'scan'>) {
  const { origin, product, confirmed, entry } = labelOf(scan);
  return {
    origin,
    product,
    confirmed,
    listing: entry?.listing ?? null,
    photoIds: photoIdsIn(scan),
  };
}

function weightFields(food: Food | MealFood | FixedFood) {
  if ('usualKcalPerKg' in food) return { grams: gramsOf(food) };
  if (!('perDay' in food)) return {};
  const { perDay, product } = food;
  const [servingsPerDay, amount] =
    'size' in perDay ? [perDay.count, amountOf(1, perDay.size)] : [1, perDay];
  const servingGrams = gramsOf({ amount, kcalPerKg: food.kcalPerKg ?? product.kcalPerKg });
  return { servingsPerDay, servingGrams };
}

/** A record with what the app derives from it, so that other programs needn't work that out. */
export function exportedRecord<T extends RecordType>(type: T, record: Stored<T>): object {
  const foods = RECORD_TYPES[type].foods?.map(record, (food) => ({
    ...food,
    name: foodName(food.product),
    ingredients: allListed(food.product),
    ...weightFields(food),
  }));
  return { ...record, ...foods, ...(type === 'scan' && labelFields(record as Stored<'scan'>)) };
}
