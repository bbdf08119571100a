import { careDay } from '@pfs/core/diary/care/care';
import type { Episode } from '@pfs/core/diary/symptoms/episodes';
import type { Symptom } from '@pfs/core/diary/symptoms/symptom';
import type { Period } from '@pfs/core/reports/period';
import { ranDuring } from '@pfs/core/reports/reported-trials';
import {
  periodReport,
  presentReport,
  type PeriodReport,
  type PetRecords,
  type PresentReport,
} from '@pfs/core/reports/vet-report';
import type { Stored } from '@pfs/core/sync/record-types';
import { oldestFirst } from '@pfs/core/values/lists';
import { loggedDay, momentAt, widestSpanOf } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import type { EntryType } from './day-pages';
import { loadPlan } from './feeding/plans';
import type { HouseholdData, RecordQuery, Records } from './household-data';
import { createPace, partOf, type Pace } from './pace';
import { loadFoodsBeforeReaction, type FoodsBeforeReaction } from './trial/history';
import { loadScores } from './trial/scores';

const RECORDS_AT_ONCE = 200;
const LATEST_REACTIONS = 4;
/** Any more would make the file too large to email. */
const MOST_PHOTOS = 24;

export interface VetReport {
  present: PresentReport;
  period: PeriodReport;
  /** For the period's latest reactions. */
  newFoods: Map<Episode, FoodsBeforeReaction>;
  /** The period's latest. One that can't be fetched has no bytes. */
  photos: { symptom: Symptom; jpeg: Uint8Array | null }[];
}

async function listInSteps<Type extends EntryType>(
  records: Records,
  type: Type,
  { timeZone, ...query }: RecordQuery & { from: number; to: number; timeZone: string },
  pace: Pace,
): Promise<Stored<Type>[]> {
  // Looking up a time zone is slow, so it is done here, a page at a time.
  const withClock = (entry: Stored<Type>) =>
    entry.utcOffsetMinutes === null ? { ...entry, ...momentAt(entry.at, timeZone) } : entry;
  const entries: Stored<Type>[] = [];
  let after: RecordQuery['after'];
  do {
    const step = { ...query, after, oldestFirst: true, limit: RECORDS_AT_ONCE };
    const page = await records.list(type, { ...step, from: after?.time ?? query.from });
    const last = page[RECORDS_AT_ONCE - 1];
    entries.push(...page.map(withClock));
    after = last && { time: last.at, id: last.id };
    await pace(last ? (last.at - query.from) / (query.to - query.from) : 1);
  } while (after);
  return entries;
}

async function loadPetRecords(
  records: Records,
  { petId, ...period }: Period & { petId: string },
  timeZone: string,
  pace: Pace,
): Promise<PetRecords> {
  const all = { petId, oldestFirst: true };
  const trials = await records.list('trial', all);
  const starts = trials.filter((trial) => ranDuring(trial, period, timeZone));
  const [since = ''] = [period.firstDay, ...starts.map(({ startDay }) => startDay)].sort();
  const span = { petId, timeZone, ...widestSpanOf(since, period.lastDay) };

  return {
    trials,
    challenges: await records.list('challenge', all),
    scores: await loadScores(records, petId, since, period.lastDay),
    medicines: await records.list('medicine', all),
    menus: await records.menus({ petId }),
    symptoms: await listInSteps(records, 'symptom', span, partOf(pace, 0, 0.05)),
    meals: await listInSteps(records, 'meal', span, partOf(pace, 0.05, 0.7)),
    doses: await listInSteps(records, 'dose', span, partOf(pace, 0.7, 0.9)),
    care: oldestFirst([
      ...(await records.list('care', { petId, kind: 'weight' })),
      ...(await records.list('care', { petId, kind: 'vaccination' })),
      ...(await listInSteps(records, 'care', { ...span, kind: 'walk' }, partOf(pace, 0.9, 1))),
    ]),
  };
}

export async function loadVetReport(
  { records, photos }: Pick<HouseholdData, 'records' | 'photos'>,
  { pet, today, ...days }: Period & { pet: Stored<'pet'>; today: Day },
  timeZone: string,
  pace = createPace(),
): Promise<VetReport> {
  const petRecords = await loadPetRecords(records, { ...days, petId: pet.id }, timeZone, pace);
  const plan = await loadPlan(records, pet, today);
  const present = presentReport({ pet, today, plan }, petRecords, timeZone);
  await pace(1);
  const period = periodReport(days, petRecords, timeZone);

  const newFoods: VetReport['newFoods'] = new Map();
  for (const reaction of period.reactions.slice(-LATEST_REACTIONS)) {
    await pace(1);
    newFoods.set(reaction, await loadFoodsBeforeReaction(records, reaction, timeZone));
  }
  const fetches = period.symptoms
    .flatMap((symptom) => (symptom.photoId === null ? [] : [{ symptom, id: symptom.photoId }]))
    .slice(-MOST_PHOTOS)
    .map(async ({ symptom, id }) => ({ symptom, jpeg: await photos.bytes(id) }));
  return { present, period, newFoods, photos: await Promise.all(fetches) };
}

export async function loadFirstLoggedDay(
  records: Records,
  petId: string,
  timeZone: string,
): Promise<Day | null> {
  const first = { petId, oldestFirst: true, limit: 1 };
  const [trials, care, ...entries] = await Promise.all([
    records.list('trial', { petId }),
    records.list('care', first),
    records.list('meal', first),
    records.list('symptom', first),
    records.list('dose', first),
  ]);
  const days = [
    ...trials.map(({ startDay }) => startDay),
    ...care.map((record) => careDay(record, timeZone)),
    ...entries.flat().map((entry) => loggedDay(entry, timeZone)),
  ];
  return days.sort()[0] ?? null;
}
