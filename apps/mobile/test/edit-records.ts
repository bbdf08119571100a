import { randomUUID } from 'node:crypto';
import { blankPlan, type Plan } from '@pfs/core/diary/feeding/plan';
import type { Scan } from '@pfs/core/reading/scan/scan';
import type { Fields, RecordType } from '@pfs/core/sync/record-types';
import { planChanges } from '../src/data/feeding/plans';
import type { Change, HouseholdData } from '../src/data/household-data';
import { changesBeforeDeleting, scanChanges } from '../src/data/scans/scan-records';

type Data = Pick<HouseholdData, 'records'>;

async function save({ records }: Data, ...changes: object[]) {
  const outcome = await records.write(changes as Change[]);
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

export async function editScan(data: Data, id: string, change: (seen: Scan) => Scan) {
  const before = (await data.records.get('scan', id))!;
  await save(
    data,
    ...(await scanChanges(data.records, { id, before, after: change(before) }, Date.now())),
  );
}

export async function removeScan(data: Data, id: string) {
  await save(data, ...(await changesBeforeDeleting(data.records, id, Date.now())), {
    action: 'delete',
    type: 'scan',
    id,
  });
}

export async function editPlan(data: Data, petId: string, change: (plan: Plan) => Partial<Plan>) {
  const plan = (await data.records.get('plan', petId)) ?? blankPlan(petId);
  await save(data, ...planChanges(plan, change(plan)));
}
