import { knownSizes, type Size } from '@pfs/core/diary/feeding/amount';
import { foodEntryOf, type FoodEntry } from '@pfs/core/diary/feeding/entries';
import { MAX_FOODS_PER_MEAL } from '@pfs/core/diary/feeding/meal';
import { forFood, isCountedByWeight } from '@pfs/core/diary/feeding/typed-amount';
import { suggestServing, type FeedingHabits } from '@pfs/core/diary/feeding/usual-meal';
import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodNamed, isAmong, isSameFood } from '@pfs/core/food/same-food';
import type { Pet } from '@pfs/core/pets/pet';
import type { Unit } from '@pfs/core/values/units';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { amountEntryOf, sizeEntries } from '../../fields/amount-field';
import { typedEnergy } from '../../fields/food-field';
import { FormEnergy } from '../../fields/form-energy';
import { useFormats } from '../../hooks/use-formats';
import { FormFood } from '../../parts/food-picker';
import { FoodWarning } from '../../parts/food-warning';
import { FormAmount } from '../../parts/form-amount';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { useFormField } from '../../ui/form/form';
import { Card, Row } from '../../ui/layout';

interface MealFoodsProps {
  pet: Pet;
  habits: FeedingHabits;
  known: Food[];
  unit: Unit;
}

export function MealFoods(props: MealFoodsProps) {
  const { value: foods, readOnly, change } = useFormField<FoodEntry[]>('foods');
  const remove = (food: FoodEntry) => change(foods.filter((other) => other !== food));
  return (
    <>
      {foods.map((food, index) => (
        <FoodCard
          key={index}
          name={`foods.${index}`}
          onRemove={foods.length > 1 ? () => remove(food) : null}
          {...props}
        />
      ))}
      {!readOnly && foods.length < MAX_FOODS_PER_MEAL && (
        <Button
          label="Add another food"
          icon={Plus}
          variant="plain"
          onPress={() => change([...foods, foodEntryOf(null)])}
        />
      )}
    </>
  );
}

interface FoodCardProps extends MealFoodsProps {
  name: string;
  /** Null for a meal's only food. */
  onRemove: (() => void) | null;
}

function FoodCard({ name, pet, habits, known, unit, onRemove }: FoodCardProps) {
  const formats = useFormats();
  const { value: entry, readOnly, change } = useFormField<FoodEntry>(name);
  const [editsEnergy, setEditsEnergy] = useState(entry.energy.typed !== '');
  const food = entry.chosen ?? foodNamed(entry.name, known);
  const { product } = food;
  const isCounted = product.kcalPerKg !== null;
  const needsEnergy = !isCounted && entry.name !== '' && isCountedByWeight(entry.amount);
  const showsEnergy = editsEnergy || entry.energy.typed !== '' || needsEnergy;
  // A label or the plan has the last word on later meals.
  const canKeepEnergy = food.scanId === null && !isAmong(habits.plan.portions, food);

  function sizesOf(served: Food): Size[] {
    const amounts = [
      ...habits.plan.portions.flatMap(
        (other) => (isSameFood(other, served) && other.perMeal) || [],
      ),
      ...habits.recentFoods.flatMap((other) => (isSameFood(other, served) ? other.amount : [])),
    ];
    return knownSizes(served.product, amounts);
  }

  function entryFor(chosen: Food | null): FoodEntry {
    if (chosen === null) return foodEntryOf(null);
    const serving = suggestServing(chosen, habits, { alone: onRemove === null });
    const suggested = amountEntryOf(serving.amount, formats, unit);
    const sizes = sizeEntries(sizesOf(chosen), formats, unit);
    return foodEntryOf(serving.food, forFood(entry.amount, suggested, sizes));
  }

  function energyHint(): string | undefined {
    if (!isCounted) return 'Optional. Without it, this food isn’t counted';
    return entry.keepsEnergy ? undefined : 'For this meal only';
  }

  return (
    <Card>
      <FormFood name={name} species={pet.species} known={known} entryFor={entryFor} />
      {(entry.chosen !== null || entry.name !== '') && <FoodWarning food={food} pet={pet} />}
      <FormAmount
        key={entry.chosen && keyOfFood(entry.chosen)}
        name={`${name}.amount`}
        sizes={sizesOf(food)}
        kcalPerKg={typedEnergy(entry) ?? product.kcalPerKg}
        weightUnit={unit}
      />
      {showsEnergy && <FormEnergy name={`${name}.energy`} hint={energyHint()} />}
      {showsEnergy && isCounted && canKeepEnergy && (
        <Row>
          <Chip
            role="checkbox"
            label="Use for later meals too"
            selected={entry.keepsEnergy}
            disabled={readOnly}
            onPress={() => change({ ...entry, keepsEnergy: !entry.keepsEnergy })}
          />
        </Row>
      )}
      {!readOnly && (onRemove || (isCounted && !showsEnergy)) && (
        <Row wrap spread>
          {isCounted && !showsEnergy && (
            <Button label="Edit calories" variant="plain" onPress={() => setEditsEnergy(true)} />
          )}
          {onRemove && (
            <Button
              label="Remove"
              spokenLabel={`Remove ${entry.name || 'this food'}`}
              variant="plain"
              onPress={onRemove}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
