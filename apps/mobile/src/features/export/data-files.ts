import type { Profile } from '@pfs/core/api/account';
import { exportedRecord } from '@pfs/core/sync/files/exported-record';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { loadDeviceValues } from '../../data/files/device-values';
import type { HouseholdData } from '../../data/household-data';
import { EVERY_RECORD_TYPE } from '../../data/records/topics';
import type { Formats } from '../../text/formats';

export interface ExportSource {
  data: HouseholdData;
  profile: Profile;
  formats: Formats;
  now: number;
  complete: boolean;
}

const OLDEST_FIRST = { oldestFirst: true };

async function headOf({ data, profile: { user, household }, now, complete }: ExportSource) {
  return {
    version: RECORD_FORMAT,
    exportedAt: now,
    complete,
    user,
    // The invite code is left out: whoever is sent this file could join with it.
    household: household && { id: household.id, name: household.name, members: household.members },
    thisDevice: await loadDeviceValues(data.local),
  };
}

export async function everythingWithPhotos(source: ExportSource) {
  return source.data.files.exportArchive(await headOf(source));
}

export async function everythingAsJson(source: ExportSource): Promise<string> {
  const lists = await Promise.all(
    EVERY_RECORD_TYPE.map(async (type) => {
      const records = await source.data.records.list(type, OLDEST_FIRST);
      return [type, records.map((record) => exportedRecord(type, record))] as const;
    }),
  );
  return JSON.stringify({ ...(await headOf(source)), records: Object.fromEntries(lists) }, null, 2);
}

export async function recordsAsCsv(
  type: 'meal' | 'symptom' | 'dose' | 'care',
  { data: { records }, profile, formats }: ExportSource,
): Promise<string> {
  const { careCsv, dosesCsv, mealsCsv, symptomsCsv } =
    await import('@pfs/core/reports/spreadsheets');
  const pets = await records.list('pet');
  const members = profile.household?.members ?? [];
  const options = {
    petName: (petId: string) => pets.find(({ id }) => id === petId)?.name ?? '',
    authorName: (authorId: string | null) =>
      members.find(({ id }) => id === authorId)?.displayName ?? '',
    timeZone: formats.timeZone,
    decimalComma: formats.number(0.5, 1).includes(','),
  };
  if (type === 'dose') return dosesCsv(await records.list(type, OLDEST_FIRST), options);
  if (type === 'symptom') {
    const meals = await records.list('meal', { kind: 'reaction' });
    return symptomsCsv({ meals, symptoms: await records.list(type) }, options);
  }
  return type === 'meal'
    ? mealsCsv(await records.list(type, OLDEST_FIRST), options)
    : careCsv(await records.list(type, OLDEST_FIRST), options);
}
