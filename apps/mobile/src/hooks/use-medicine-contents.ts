import { reasonsToAsk, sourcesOutside, type Contents } from '@pfs/core/diary/medicine/contents';
import { foodFoundBy } from '@pfs/core/food/reasons';
import type { Stored } from '@pfs/core/sync/record-types';
import { loadFoodsInTrial } from '../data/trial/trials';
import { useFormats, useToday } from './use-formats';
import { useLiveQuery } from './use-live-query';

/** Checks a medicine against the pet's sensitivities and any food trial. Null checks nothing. */
export function useMedicineContents(medicine: Contents | null, pet: Stored<'pet'>) {
  const today = useToday();
  const { timeZone } = useFormats();
  const { data: trialFoods = [] } = useLiveQuery({
    key: ['trial-foods-for-medicine', pet.id, today, timeZone],
    load: ({ records }) => loadFoodsInTrial(records, pet.id, today, timeZone),
  });
  const isInTrial = trialFoods.length > 0;
  const reasons = medicine ? reasonsToAsk(medicine, pet) : [];
  const outside = medicine && isInTrial ? sourcesOutside(trialFoods, medicine) : [];
  const found = reasons.flatMap((reason) => foodFoundBy(reason) ?? []);
  return { isInTrial, reasons, outside, toAskAbout: [...new Set([...found, ...outside])] };
}
