import { DAY_MS } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import type { Change, Records } from '../household-data';

/** Scores are filed under midnight UTC of their day. */
export function loadScores(records: Records, petId: string, firstDay: Day, lastDay: Day) {
  const span = { from: Date.parse(firstDay), to: Date.parse(lastDay) + DAY_MS };
  return records.list('itchScore', { petId, ...span });
}

/** Replaces whatever any member has scored for the day. A null score only removes. */
export async function scoreChanges(
  records: Records,
  { petId, day, score }: { petId: string; day: Day; score: number | null },
  newId: () => string,
): Promise<Change[]> {
  const earlier = await loadScores(records, petId, day, day);
  const removals = earlier.map(({ id }): Change => ({ action: 'delete', type: 'itchScore', id }));
  if (score === null) return removals;
  const fields = { petId, day, score };
  return [...removals, { action: 'create', type: 'itchScore', id: newId(), fields }];
}
