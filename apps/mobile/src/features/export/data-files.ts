import type { Profile } from '@pfs/core/api/account';
import { exportedRecord } from '@pfs/core/sync/exported-record';
import { isRecordType, RECORD_TYPES } from '@pfs/core/sync/record-types';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { MEAL_DRAFTS } from '../../data/feeding/meal-drafts';
import type { HouseholdData } from '../../data/household-data';
import { QUEUED_SCANS } from '../../data/scans/scan-records';
import { loadTrainingHistory } from '../../data/training-history';
import type { Formats } from '../../text/formats';

export interface ExportSource {
  data: HouseholdData;
  profile: Profile;
  formats: Formats;
  now: number;
}

const OLDEST_FIRST = { oldestFirst: true };

export async function everythingAsJson({
  data: { records, local },
  profile: { user, household },
  now,
}: ExportSource): Promise<string> {
  const types = Object.keys(RECORD_TYPES).filter(isRecordType);
  const lists = await Promise.all(
    types.map(
      async (type) =>
        [
          type,
          (await records.list(type, OLDEST_FIRST)).map((record) => exportedRecord(type, record)),
        ] as const,
    ),
  );
  const everything = {
    version: RECORD_FORMAT,
    exportedAt: now,
    user,
    // The invite code is left out: whoever is sent this file could join with it.
    household: household && { id: household.id, name: household.name, members: household.members },
    records: Object.fromEntries(lists),
    thisDevice: {
      trainingSessions: await loadTrainingHistory(local),
      mealDrafts: await local.list(MEAL_DRAFTS),
      queuedScans: await local.list(QUEUED_SCANS),
    },
  };
  return JSON.stringify(everything, null, 2);
}

export async function recordsAsCsv(
  type: 'meal' | 'care',
  { data: { records }, profile, formats }: ExportSource,
): Promise<string> {
  const { careCsv, mealsCsv } = await import('@pfs/core/reports/spreadsheets');
  const pets = await records.list('pet');
  const members = profile.household?.members ?? [];
  const options = {
    petName: (petId: string) => pets.find(({ id }) => id === petId)?.name ?? '',
    authorName: (authorId: string | null) =>
      members.find(({ id }) => id === authorId)?.displayName ?? '',
    timeZone: formats.timeZone,
    decimalComma: formats.number(0.5, 1).includes(','),
  };
  return type === 'meal'
    ? mealsCsv(await records.list(type, OLDEST_FIRST), options)
    : careCsv(await records.list(type, OLDEST_FIRST), options);
}
