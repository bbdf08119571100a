import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { MAX_PRODUCT_NAME_LENGTH } from '@pfs/core/food/product';
import { judgeFood } from '@pfs/core/food/verdict';
import type { Stored } from '@pfs/core/sync/record-types';
import { wordsOf } from '@pfs/core/vocabulary/words/search-words';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useToday } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { countOf } from '../../text/grammar';
import { reasonText } from '../../text/verdicts';
import { Button } from '../../ui/button';
import { FormText, useFormField } from '../../ui/form/form';
import { RowGroup } from '../../ui/list-row';
import { Note } from '../../ui/text';
import { ToggleRow } from '../../ui/toggle-row';
import { withTypedFood } from './forms';

const MAX_OFFERED = 6;

const isTicked = (foods: Food[], food: Food) => foods.map(keyOfFood).includes(keyOfFood(food));

/** Every chosen food, and the newest few saved ones that match what has been typed. */
function visibleOptions(saved: Food[], chosen: Food[], typed: string) {
  const wanted = wordsOf(typed);
  const matching = saved.filter(({ product }) => {
    const name = wordsOf(foodName(product)).join(' ');
    return wanted.every((word) => name.includes(word));
  });
  const offered = matching.slice(0, MAX_OFFERED);
  const options = [
    ...chosen.filter((food) => !isTicked(saved, food)),
    ...saved.filter((food) => offered.includes(food) || isTicked(chosen, food)),
  ];
  return { options, hiddenCount: matching.filter((food) => !options.includes(food)).length };
}

interface FoodChoiceProps {
  pet: Stored<'pet'>;
  label: string;
  several?: boolean;
}

/** Fills its form's `foods` with saved scans, and `typedFood` with free text. */
export function FoodChoice({ pet, label, several = false }: FoodChoiceProps) {
  const today = useToday();
  const { setValues } = useFormikContext<object>();
  const chosen = useFormField<Food[]>('foods');
  const typed = useFormField<string>('typedFood');
  const saved = useSavedFoods().data ?? [];
  const { options, hiddenCount } = visibleOptions(saved, chosen.value, typed.value);

  function choose(foods: Food[]) {
    void setValues((values) => ({ ...values, foods, typedFood: '' }));
  }

  function toggle(food: Food, on: boolean) {
    if (on) choose(several ? [...chosen.value, food] : [food]);
    else chosen.change(chosen.value.filter((other) => keyOfFood(other) !== keyOfFood(food)));
  }

  function warningFor(food: Food): string | undefined {
    const [gravest] = judgeFood(food, pet, today).reasons;
    return gravest?.level === 'avoid' ? `Avoid · ${reasonText(gravest)}` : undefined;
  }

  return (
    <>
      <FormText
        name="typedFood"
        label={label}
        hint={saved.length > 0 ? 'Type its name, or tick a saved scan.' : 'Type its name.'}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
      />
      {several && typed.value.trim() !== '' && (
        <Button
          label="Add, and type another"
          icon={Plus}
          variant="secondary"
          onPress={() => choose(withTypedFood(chosen.value, typed.value, saved))}
        />
      )}
      {options.length > 0 && (
        <RowGroup>
          {options.map((food) => (
            <ToggleRow
              key={keyOfFood(food)}
              as="checkbox"
              label={foodName(food.product)}
              detail={warningFor(food)}
              value={isTicked(chosen.value, food)}
              onChange={(on) => toggle(food, on)}
            />
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Note>Type a name to find {countOf(hiddenCount, 'more saved scan')}.</Note>
      )}
    </>
  );
}
