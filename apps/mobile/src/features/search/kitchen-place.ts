import type { KitchenFood } from '@pfs/core/food/kitchen/kitchen-food';
import type { KitchenSearch } from '@pfs/core/food/kitchen/search';

export type KitchenPlace = 'first' | 'folded' | 'last' | 'nowhere';

function isHarmful(food: KitchenFood): boolean {
  return [food, food.dog, food.cat].some((guidance) => guidance?.level === 'never');
}

/** "Cheese" asks about the kitchen, and "lamb and rice" more likely about a bag. A poison is never folded. */
export function kitchenPlace(
  { foods, guessed, unknown }: KitchenSearch,
  petFoods: { isEmpty: boolean; isFiltered: boolean },
): KitchenPlace {
  if (foods.length === 0) return unknown.length > 0 && petFoods.isEmpty ? 'last' : 'nowhere';
  if (foods.some(isHarmful) && (guessed.length === 0 || petFoods.isEmpty)) return 'first';
  if (petFoods.isFiltered) return 'folded';
  if (petFoods.isEmpty) return unknown.length > 0 ? 'last' : 'first';
  return foods.length === 1 && guessed.length + unknown.length === 0 ? 'first' : 'folded';
}
