import type { HouseholdData, RecordReads } from './household-data';
import { FOOD_TOPICS, typesBehind } from './records/derived-fields';
import { EVERY_RECORD_TYPE } from './records/topics';

/** The same data, adding to `topics` whatever a read depends on, before that read starts. */
export function watchReads(data: HouseholdData, topics: Set<string>): HouseholdData {
  const { records, local, photos, earlierCopies } = data;

  function reading<Result>(names: readonly string[], read: () => Result): Result {
    names.forEach((name) => topics.add(name));
    return read();
  }

  const recordReads: RecordReads = {
    get: (type, id) => reading(typesBehind(type), () => records.get(type, id)),
    list: (type, query) => reading(typesBehind(type), () => records.list(type, query)),
    menus: (query) => reading(typesBehind('meal'), () => records.menus(query)),
    foods: (query) => reading(FOOD_TOPICS, () => records.foods(query)),
    food: (scanId) => reading(FOOD_TOPICS, () => records.food(scanId)),
    currentFoods: (copies) => reading(FOOD_TOPICS, () => records.currentFoods(copies)),
    newer: () => reading(EVERY_RECORD_TYPE, records.newer),
  };
  return {
    ...data,
    records: { ...records, ...recordReads },
    local: {
      ...local,
      get: (collection, key) => reading([collection.name], () => local.get(collection, key)),
      list: (collection) => reading([collection.name], () => local.list(collection)),
    },
    photos: { ...photos, open: (photoId) => reading(['photo'], () => photos.open(photoId)) },
    earlierCopies: {
      ...earlierCopies,
      held: () => reading(['pet', 'scan'], earlierCopies.held),
      toBring: () => reading(['pet', 'scan'], earlierCopies.toBring),
    },
  };
}
