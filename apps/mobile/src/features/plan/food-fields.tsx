import { amountOf, onlySize } from '@pfs/core/diary/feeding/amount';
import { foodEntryOf, type FoodEntry } from '@pfs/core/diary/feeding/entries';
import type { PlanFood } from '@pfs/core/diary/feeding/plan';
import { isCountedByWeight, type AmountEntry } from '@pfs/core/diary/feeding/typed-amount';
import type { Food } from '@pfs/core/food/food';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { foodNamed, isAmong } from '@pfs/core/food/same-food';
import type { Pet } from '@pfs/core/pets/pet';
import { amountEntryOf } from '../../fields/amount-field';
import { typedEnergy } from '../../fields/food-field';
import { FormEnergy } from '../../fields/form-energy';
import { useFormats } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { FormFood } from '../../parts/food-picker';
import { FoodWarning } from '../../parts/food-warning';
import { FormAmount } from '../../parts/form-amount';
import { kcalPerKgText } from '../../text/feeding';
import { useFormField } from '../../ui/form/form';

/** A food that is only a name opens as text, so that it can be renamed without losing its figures. */
export function plannedEntry(food: PlanFood | null | undefined, amount?: AmountEntry): FoodEntry {
  const entry = foodEntryOf(food ?? null, amount);
  return {
    ...entry,
    chosen: food?.origin === 'name' && food.product.kcalPerKg === null ? null : entry.chosen,
    energy: { ...entry.energy, typed: String(food?.kcalPerKg ?? '') },
  };
}

export function estimateHint({ product }: Food, { species }: Pet): string | undefined {
  const estimate = estimateKcalPerKg(product, species);
  return estimate === null
    ? undefined
    : `Leave empty to use an estimate from the analysis, ${estimate} kcal/kg`;
}

export function PlanFoodFields({
  pet,
  energyHint,
  asksAmount,
  except = [],
}: {
  pet: Pet;
  energyHint: (food: Food) => string | undefined;
  asksAmount?: boolean;
  /** Saved foods that aren't offered. */
  except?: readonly Food[];
}) {
  const formats = useFormats();
  const known = useSavedFoods().data?.filter((saved) => !isAmong(except, saved)) ?? [];
  const { value: entry } = useFormField<FoodEntry>('food');
  const food = entry.chosen ?? foodNamed(entry.name, known);
  const { kcalPerKg } = food.product;
  const hint =
    kcalPerKg === null
      ? energyHint(food)
      : `Leave empty to use the label’s ${kcalPerKgText(kcalPerKg)}`;
  const showsEnergy = !asksAmount || isCountedByWeight(entry.amount) || entry.energy.typed !== '';

  function entryFor(chosen: Food | null): FoodEntry {
    const size = chosen && onlySize(chosen.product);
    return foodEntryOf(chosen, amountEntryOf(size && amountOf(1, size), formats));
  }

  return (
    <>
      <FormFood name="food" species={pet.species} known={known} entryFor={entryFor} />
      {(entry.chosen !== null || entry.name !== '') && <FoodWarning food={food} pet={pet} />}
      {entry.name !== '' && asksAmount && (
        <FormAmount
          name="food.amount"
          label="Amount a day"
          sizes={food.product.servings}
          kcalPerKg={typedEnergy(entry) ?? kcalPerKg}
          weightUnit={formats.units.food}
        />
      )}
      {entry.name !== '' && showsEnergy && <FormEnergy name="food.energy" hint={hint} />}
    </>
  );
}
