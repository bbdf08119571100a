import { randomUUID } from 'node:crypto';
import type { Fields, RecordType } from '@pfs/core/sync/record-types';
import type { Change, HouseholdData } from '../src/data/household-data';

type Data = Pick<HouseholdData, 'records'>;

async function save({ records }: Data, change: object) {
  const outcome = await records.write([change as Change]);
  if (outcome !== 'saved') throw new Error(`The write was not saved: ${outcome}`);
}

export async function add<T extends RecordType>(
  data: Data,
  type: T,
  fields: Fields<T>,
  id: string = randomUUID(),
) {
  await save(data, { action: 'create', type, id, fields });
  return id;
}

export async function edit<T extends RecordType>(
  data: Data,
  type: T,
  id: string,
  after: Partial<Fields<T>>,
) {
  await save(data, { action: 'update', type, id, before: await data.records.get(type, id), after });
}

export function remove(data: Data, type: RecordType, id: string) {
  return save(data, { action: 'delete', type, id });
}
