import type { Fields, RecordType, Stored } from '@pfs/core/sync/record-types';
import { addDays } from '@pfs/core/values/days';
import { loggedDay, widestSpanOf, type Moment } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import type { RecordQuery, Records } from './household-data';

const PAGE_SIZE = 40;
export const LAST_DAY = '9999-12-31';

/** The records that happen at a moment, and so belong to a day. */
export type EntryType = { [T in RecordType]: Fields<T> extends Moment ? T : never }[RecordType];

interface DayPage<Item> {
  /** The newest day first, and within a day the newest entry. */
  items: Item[];
  /** The last day of the next, older page. Null on the last page. */
  next: Day | null;
}

/** After a flight west a later entry can fall on an earlier day, so days are sorted out here. */
function onDays<Entry extends Moment>(
  newestFirst: Entry[],
  [first, last]: [Day, Day],
  timeZone: string,
): Entry[] {
  return newestFirst
    .map((entry) => ({ entry, day: loggedDay(entry, timeZone) }))
    .filter(({ day }) => day >= first && day <= last)
    .sort((one, other) => Number(one.day < other.day) - Number(one.day > other.day))
    .map(({ entry }) => entry);
}

/** Newest first. */
export async function loadDays<Type extends EntryType>(
  records: Records,
  type: Type,
  { petId, days, timeZone }: { petId: string; days: [Day, Day]; timeZone: string },
): Promise<Stored<Type>[]> {
  return onDays(await records.list(type, { petId, ...widestSpanOf(...days) }), days, timeZone);
}

/** Pages end between days, so no day's total is partial and no two records tie across a page. */
export async function loadDayPage<Type extends EntryType>(
  records: Records,
  types: Type | Type[],
  { petId, lastDay, timeZone }: { petId: string; lastDay: Day; timeZone: string },
): Promise<DayPage<Stored<Type>>> {
  async function list(query: RecordQuery): Promise<Stored<Type>[]> {
    const read = (type: Type) => records.list(type, { petId, ...query });
    const lists = await Promise.all(Array.isArray(types) ? types.map(read) : [read(types)]);
    return lists.flatMap((entries) => entries).sort((one, other) => other.at - one.at);
  }

  const newest = await list({ to: widestSpanOf(lastDay, lastDay).to, limit: PAGE_SIZE });
  const oldest = newest[PAGE_SIZE - 1];
  if (!oldest) return { items: onDays(newest, ['', lastDay], timeZone), next: null };

  const [firstDay = lastDay] = [loggedDay(oldest, timeZone), lastDay].sort();
  const rest = await list({ from: widestSpanOf(firstDay, lastDay).from, to: oldest.at + 1 });
  const entries = [...newest.filter(({ at }) => at > oldest.at), ...rest];
  return { items: onDays(entries, [firstDay, lastDay], timeZone), next: addDays(firstDay, -1) };
}
