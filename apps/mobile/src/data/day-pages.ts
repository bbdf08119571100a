import type { Stored } from '@pfs/core/sync/record-types';
import { dayOf, startOfDay } from '@pfs/core/values/days';
import type { Records } from './household-data';

const PAGE_SIZE = 40;

interface DayPage<Item> {
  /** Newest first. */
  items: Item[];
  /** Where the next, older page ends. Null on the last page. */
  next: number | null;
}

/** Pages end between days, so no day's total is partial and no two records tie across a page. */
export async function loadDayPage<Type extends 'meal' | 'care'>(
  records: Records,
  type: Type,
  { petId, to, timeZone }: { petId: string; to?: number; timeZone: string },
): Promise<DayPage<Stored<Type>>> {
  const newest = await records.list(type, { petId, to, limit: PAGE_SIZE });
  const oldest = newest[PAGE_SIZE - 1];
  if (!oldest) return { items: newest, next: null };

  const from = startOfDay(dayOf(oldest.at, timeZone), timeZone);
  const restOfDay = await records.list(type, { petId, from, to: oldest.at + 1 });
  return { items: [...newest.filter(({ at }) => at > oldest.at), ...restOfDay], next: from };
}
