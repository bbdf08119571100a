import { upgradeChosenFood, type OldChosenFood } from './format-1-foods';
import { upgradeScan, type OldScan } from './format-1-scans';

export function upgradeMealDraft(draft: { entry: { foods: { chosen: OldChosenFood | null }[] } }) {
  const foods = draft.entry.foods.map((food) => ({
    ...food,
    chosen: food.chosen && upgradeChosenFood(food.chosen),
  }));
  return { ...draft, entry: { ...draft.entry, foods } };
}

export function upgradeQueuedScan(queued: { scan: OldScan }) {
  return { ...queued, scan: upgradeScan(queued.scan) };
}
