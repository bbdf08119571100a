import { spanOfTrial } from '@pfs/core/diary/trial/spans';
import { currentFood, foodAsEaten } from '@pfs/core/food/current-food';
import { partlyRead, type Food } from '@pfs/core/food/food';
import {
  foodsHeldBy,
  RECORD_TYPES,
  type Fields,
  type RecordType,
  type Stored,
} from '@pfs/core/sync/record-types';
import type { Rows } from '../database/household-copy';
import type { FoodBook } from './food-book';
import { listRecords } from './read-records';

export const FOOD_TOPICS: RecordType[] = ['scan', 'keptFood'];

interface Derivation<T extends RecordType> {
  from: RecordType;
  derive: (rows: Rows, record: Stored<T>) => Promise<Partial<Fields<T>>>;
}

/** Worked out on every read and never written back, so that no merge can leave one out of date. */
const DERIVATIONS: { [T in RecordType]?: Derivation<T> } = {
  pet: {
    from: 'care',
    async derive(rows, { id }) {
      const [newest] = await listRecords(rows, 'care', { petId: id, kind: 'weight', limit: 1 });
      return newest?.detail.kind === 'weight' ? { weightKg: newest.detail.weightKg } : {};
    },
  },
  trial: {
    from: 'trial',
    derive: async (rows, trial) =>
      spanOfTrial(trial, await listRecords(rows, 'trial', { petId: trial.petId })),
  },
};

/** The record types that reading this one also reads. */
export function typesBehind(type: RecordType): RecordType[] {
  return [type, DERIVATIONS[type]?.from ?? type, ...(RECORD_TYPES[type].foods ? FOOD_TOPICS : [])];
}

/** Gives a function that brings any of `copies` up to date. Years of meals hold only a few foods. */
export async function updaterOf(
  book: FoodBook,
  copies: readonly Food[],
  tense: 'eaten' | 'current',
) {
  const distinct = new Map(copies.map((copy) => [copy.scanId, copy]));
  const factsByScan = new Map(
    await Promise.all(
      [...distinct].map(async ([scanId, copy]) => [scanId, await book.factsOf(copy)] as const),
    ),
  );
  const resolve = tense === 'eaten' ? foodAsEaten : currentFood;
  // Only the facts are shared: with nothing newer known, a copy resolves to itself, amount and all.
  return <Held extends Food>(copy: Held): Held => {
    const facts = factsByScan.get(copy.scanId);
    return { ...copy, ...(facts && resolve(copy, facts)) };
  };
}

export async function withDerivedFields<T extends RecordType>(
  { rows, book }: { rows: Rows; book: FoodBook },
  type: T,
  records: Stored<T>[],
): Promise<Stored<T>[]> {
  const { foods } = RECORD_TYPES[type];
  const derivation: Derivation<T> | undefined = DERIVATIONS[type];
  if (!foods && !derivation) return records;

  const copies = records.flatMap((record) => foodsHeldBy(type, record));
  const [update, derived] = await Promise.all([
    updaterOf(book, copies, foods?.tense ?? 'current'),
    derivation && Promise.all(records.map((record) => derivation.derive(rows, record))),
  ]);
  const updatePartlyRead = <Held extends Food>(copy: Held) =>
    update({ ...copy, ...partlyRead(copy) });
  return records.map((record, index) => ({
    ...record,
    ...foods?.map(record, record.needsUpdate ? updatePartlyRead : update),
    ...derived?.[index],
  }));
}
