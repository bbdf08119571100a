import { wasRefused, type Meal } from '@pfs/core/diary/feeding/meal';
import type { Food } from '@pfs/core/food/food';
import { isAmong } from '@pfs/core/food/same-food';
import { momentAt, type Moment } from '@pfs/core/values/moment';
import { loadAllowedFoods, loadSlipFoods } from '../data/trial/trials';
import { foodListText, NOT_IN_TRIAL } from '../text/trial';
import { useDialog } from '../ui/dialog';
import { useData } from './use-data';
import { useFormats, useToday } from './use-formats';
import { useLiveQuery } from './use-live-query';
import { usePlatform } from './use-platform';

type Served = Moment & Pick<Meal, 'foods' | 'reaction'>;

/**
 * Gives a function to call before saving a meal; true means go on. It asks only about a slip, and
 * not about one that the meal already was `before` an edit.
 */
export function useSlipCheck() {
  const { records } = useData();
  const { timeZone } = useFormats();
  const dialog = useDialog();

  return async (
    pet: { id: string; name: string },
    meal: Served,
    before: Served | null = null,
  ): Promise<boolean> => {
    const slipsOf = async (served: Served | null) =>
      served && !wasRefused(served)
        ? loadSlipFoods(records, { ...served, petId: pet.id }, timeZone)
        : [];
    const [slips, earlier] = await Promise.all([slipsOf(meal), slipsOf(before)]);
    const outside = slips.filter((food) => !isAmong(earlier, food));
    if (outside.length === 0) return true;
    const allowed = foodListText(await loadAllowedFoods(records, pet.id, meal, timeZone));
    return dialog.confirm({
      title: NOT_IN_TRIAL,
      message: `${pet.name}’s food trial allows only ${allowed}, so don’t feed ${foodListText(outside)}. If it has been eaten already, log it: the vet needs to know.`,
      confirmLabel: 'Log as a slip',
    });
  };
}

/** Whether feeding a scanned food now would break the pet's trial. */
export function useOutsideTrial(petId: string, food: Food): boolean {
  const { clock } = usePlatform();
  const { timeZone } = useFormats();
  const foods = [food];
  const { data: outside = [] } = useLiveQuery({
    key: ['outside-trial', petId, foods, useToday(), timeZone],
    load: ({ records }) =>
      loadSlipFoods(records, { petId, ...momentAt(clock.now(), timeZone), foods }, timeZone),
  });
  return outside.length > 0;
}
