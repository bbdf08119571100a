import { foodName } from '../../food/food-name';
import { allListed } from '../../food/product';
import { labelOf } from '../../reading/scan/label';
import { photoIdsIn } from '../../reading/scan/scan';
import { RECORD_TYPES, type RecordType, type Stored } from '../record-types';

function labelFields(scan: Stored<'scan'>) {
  const { origin, product, confirmed, entry } = labelOf(scan);
  return {
    origin,
    product,
    confirmed,
    listing: entry?.listing ?? null,
    photoIds: photoIdsIn(scan),
  };
}

/** A record with what the app derives from it, so that other programs needn't work that out. */
export function exportedRecord<T extends RecordType>(type: T, record: Stored<T>): object {
  const foods = RECORD_TYPES[type].foods?.map(record, (food) => ({
    ...food,
    name: foodName(food.product),
    ingredients: allListed(food.product),
  }));
  return { ...record, ...foods, ...(type === 'scan' && labelFields(record as Stored<'scan'>)) };
}
