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

/** Format 1 read new text into the label in place, so those sources are newer than the record's. */
export function upgradeQueuedScan(queued: { step: string; scan: OldScan }) {
  const scan = upgradeScan(queued.scan);
  const lead = queued.step === 'read-photos' ? 0 : 1;
  const sources = scan.sources.map((source) => ({ ...source, at: source.at + lead }));
  return { ...queued, scan: { ...scan, sources } };
}
