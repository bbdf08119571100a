import { A_LITTLE } from './a-little';
import type { KitchenFood } from './kitchen-food';
import { HARMFUL, POISONOUS } from './never';
import { WITH_CARE } from './with-care';

/** The gravest first, which is also the order of a search's results. */
export const KITCHEN_FOODS: readonly KitchenFood[] = [
  ...POISONOUS,
  ...HARMFUL,
  ...WITH_CARE,
  ...A_LITTLE,
];
