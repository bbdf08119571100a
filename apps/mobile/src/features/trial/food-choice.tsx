import { copyOfFood } from '@pfs/core/diary/feeding/usual-meal';
import type { TrialFood } from '@pfs/core/diary/trial/records';
import { MAX_PRODUCT_NAME_LENGTH } from '@pfs/core/food/product';
import { judgeFood } from '@pfs/core/food/verdict';
import type { Stored } from '@pfs/core/sync/record-types';
import { wordsOf } from '@pfs/core/vocabulary/words/search-words';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { countOf } from '../../text/grammar';
import { reasonText } from '../../text/verdicts';
import { Button } from '../../ui/button';
import { FormText, useFormField } from '../../ui/form/form';
import { RowGroup } from '../../ui/list-row';
import { Note } from '../../ui/text';
import { ToggleRow } from '../../ui/toggle-row';
import { withTypedFood } from './forms';

const MAX_OFFERED = 6;

interface Option {
  food: TrialFood;
  scan?: Stored<'scan'>;
}

const keyOf = ({ scanId, name }: TrialFood) => scanId ?? name;
const isAmong = (foods: TrialFood[], food: TrialFood) => foods.map(keyOf).includes(keyOf(food));

function useSavedOptions(): Option[] {
  const { data = [] } = useLiveQuery({
    key: ['trial-food-options'],
    topics: ['scan'],
    load: async ({ records }) =>
      (await records.list('scan', { kind: 'saved' })).map((scan) => {
        const { kcalPerKg, ...food } = copyOfFood(scan.product, scan.id);
        return { food, scan };
      }),
  });
  return data;
}

/** Every chosen food, and the newest few saved ones that match what has been typed. */
function visibleOptions(saved: Option[], chosen: TrialFood[], typed: string) {
  const wanted = wordsOf(typed);
  const matching = saved.filter(({ food }) => {
    const name = wordsOf(food.name).join(' ');
    return wanted.every((word) => name.includes(word));
  });
  const offered = matching.slice(0, MAX_OFFERED);
  const savedFoods = saved.map(({ food }) => food);
  const options: Option[] = [
    ...chosen.filter((food) => !isAmong(savedFoods, food)).map((food) => ({ food })),
    ...saved.filter((option) => offered.includes(option) || isAmong(chosen, option.food)),
  ];
  return { options, hiddenCount: matching.filter((option) => !options.includes(option)).length };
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
  const chosen = useFormField<TrialFood[]>('foods');
  const typed = useFormField<string>('typedFood');
  const saved = useSavedOptions();
  const { options, hiddenCount } = visibleOptions(saved, chosen.value, typed.value);

  function choose(foods: TrialFood[]) {
    void setValues((values) => ({ ...values, foods, typedFood: '' }));
  }

  function toggle(food: TrialFood, on: boolean) {
    if (on) choose(several ? [...chosen.value, food] : [food]);
    else chosen.change(chosen.value.filter((other) => keyOf(other) !== keyOf(food)));
  }

  function warningFor({ scan }: Option): string | undefined {
    const [gravest] = scan ? judgeFood(scan, pet, today).reasons : [];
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
          onPress={() => choose(withTypedFood(chosen.value, typed.value))}
        />
      )}
      {options.length > 0 && (
        <RowGroup>
          {options.map((option) => (
            <ToggleRow
              key={keyOf(option.food)}
              as="checkbox"
              label={option.food.name}
              detail={warningFor(option)}
              value={isAmong(chosen.value, option.food)}
              onChange={(on) => toggle(option.food, on)}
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
