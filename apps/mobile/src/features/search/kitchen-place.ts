import type { KitchenFood } from '@pfs/core/food/kitchen/kitchen-food';
import type { KitchenSearch } from '@pfs/core/food/kitchen/search';

export type KitchenPlace = 'first' | 'folded' | 'last' | 'nowhere';

interface PetFoodList {
  isEmpty: boolean;
  isFiltered: boolean;
}

function isHarmful(food: KitchenFood): boolean {
  return [food, food.dog, food.cat].some((guidance) => guidance?.level === 'never');
}

/** "Cheese" asks about the kitchen, and "lamb and rice" more likely about a bag. A named poison leads. */
export function kitchenPlace(
  { foods, guessed, unknown }: KitchenSearch,
  { isEmpty, isFiltered }: PetFoodList,
): KitchenPlace {
  if (foods.length === 0) return unknown.length > 0 && isEmpty && !isFiltered ? 'last' : 'nowhere';
  if (foods.some(isHarmful) && (guessed.length === 0 || isEmpty)) return 'first';
  if (isFiltered) return 'folded';
  if (isEmpty) return unknown.length > 0 ? 'last' : 'first';
  return foods.length === 1 && guessed.length + unknown.length === 0 ? 'first' : 'folded';
}
