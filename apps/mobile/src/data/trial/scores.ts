import type { Trial } from '@pfs/core/diary/trial/records';
import { isScoreOf, timeOfScore } from '@pfs/core/diary/trial/spans';
import { latestScoreByDay } from '@pfs/core/diary/trial/timeline';
import { DAY_MS } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import type { Change, Records } from '../household-data';

/** Scores are filed under midnight UTC of their day. */
export function loadScores(records: Records, petId: string, firstDay: Day, lastDay: Day) {
  const span = { from: Date.parse(firstDay), to: Date.parse(lastDay) + DAY_MS };
  return records.list('itchScore', { petId, ...span });
}

export async function loadScoresByDay(
  records: Records,
  trial: Trial,
  days: [Day, Day],
  timeZone: string,
) {
  return latestScoreByDay(trial, await loadScores(records, trial.petId, ...days), timeZone);
}

/** Replaces whatever any member has scored for that day of the trial. A null score only removes. */
export async function scoreChanges(
  records: Records,
  { trial, day, score }: { trial: Trial; day: Day; score: number | null },
  { id, now, timeZone }: { id: string; now: number; timeZone: string },
): Promise<Change[]> {
  const { petId } = trial;
  const removals = (await loadScores(records, petId, day, day))
    .filter((earlier) => isScoreOf(trial, earlier, timeZone))
    .map((earlier): Change => ({ action: 'delete', type: 'itchScore', id: earlier.id }));
  if (score === null) return removals;
  const fields = { petId, day, at: timeOfScore(trial, day, now, timeZone), score };
  return [...removals, { action: 'create', type: 'itchScore', id, fields }];
}
