import { upgradeChosenFood, type OldChosenFood } from './format-1-foods';
import { upgradeScan, type OldScan } from './format-1-scans';

interface OldFoodEntry {
  chosen: OldChosenFood | null;
  amount: string;
}

export function upgradeMealDraft(draft: { entry: { foods: OldFoodEntry[] } }) {
  const foods = draft.entry.foods.map((food) => ({
    ...food,
    chosen: food.chosen && upgradeChosenFood(food.chosen),
    amount: { typed: food.amount, measure: 'weight', weightOfOne: '', kcalInOne: '' },
  }));
  return { ...draft, entry: { ...draft.entry, foods } };
}

export function upgradeQueuedScan(queued: { scan: OldScan }) {
  return { ...queued, scan: upgradeScan(queued.scan) };
}
