import { randomUUID } from 'node:crypto';
import { syncRecords } from '@pfs/core/api/sync';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { afterAll, expect, it, vi } from 'vitest';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { stamped } from '../../../test/seed-records';
import { ok, startTestServer } from '../../../test/test-server';
import { MAX_HOUSEHOLD_BYTES } from './judge-edits';

const server = await startTestServer();
afterAll(server.close);

const DELETED_PET = { type: 'pet', id: randomUUID(), authorId: null, cells: null };
const mealBy = ({ id: authorId }, petId = randomUUID()) =>
  stamped(
    { type: 'meal', id: randomUUID(), authorId, fields: sampleMeal(petId) },
    server.clock.now(),
  );
const change = (statement, value) => server.context.pool.query(statement, [value]);

/** An owner who has heard everything, with a new meal to send. */
async function readyToPush() {
  const owner = await server.signUpOwner();
  const deletedMeal = mealBy(owner);
  const first = { format: RECORD_FORMAT, householdId: owner.householdId, cursor: null };
  const edits = [DELETED_PET, { ...deletedMeal, cells: null }];
  const { cursor } = await ok(owner.api.call(syncRecords, { ...first, edits }));
  const request = { ...first, cursor, edits: [mealBy(owner)] };
  const push = (changes, { api } = owner) => api.call(syncRecords, { ...request, ...changes });
  return { owner, request, deletedMeal, push };
}

it('takes a new record in one query, and answers as a pull of it would', async () => {
  const { push } = await readyToPush();
  const query = vi.spyOn(server.context.pool, 'query');
  const page = await ok(push());
  expect(query).toHaveBeenCalledOnce();
  expect(page).toEqual(await ok(push({ edits: [] })));
});

const tombstone = { value: { records: [{ cells: null }] } };
const refusedAs = (reason) => ({ value: { refused: [{ reason }] } });

it.each([
  [
    'the session has expired',
    { code: 'signed-out' },
    ({ owner, push }) =>
      change('update sessions set expires_at = 0 where user_id = $1', owner.id).then(() => push()),
  ],
  [
    'Pro has ended',
    refusedAs('pro-needed'),
    ({ owner, push }) => server.setPro(owner, false).then(() => push()),
  ],
  [
    'the household is full',
    refusedAs('rejected'),
    ({ owner, push }) =>
      change(
        `update sync_commits set stored_bytes = ${MAX_HOUSEHOLD_BYTES} where household_id = $1`,
        owner.householdId,
      ).then(() => push()),
  ],
  [
    'the sender is an outsider',
    { code: 'not-a-member' },
    ({ push }) =>
      server.signUpOwner().then((outsider) => push({ edits: [mealBy(outsider)] }, outsider)),
  ],
  ['the record was deleted', tombstone, ({ push, deletedMeal }) => push({ edits: [deletedMeal] })],
  [
    'its pet was deleted',
    tombstone,
    ({ owner, push }) => push({ edits: [mealBy(owner, DELETED_PET.id)] }),
  ],
  [
    'the cursor is unknown',
    { value: { status: 'restored' } },
    ({ push, request }) => push({ cursor: { ...request.cursor, tag: randomUUID() } }),
  ],
  [
    'the device is part-way through a pull',
    { value: { records: { length: 2 } } },
    ({ push, request }) => push({ cursor: { ...request.cursor, version: 1 } }),
  ],
  [
    'another write came first',
    { value: { records: { length: 2 } } },
    ({ owner, push }) => push({ edits: [mealBy(owner)] }).then(() => push()),
  ],
])('takes no shortcut when %s', async (_case, outcome, send) => {
  expect(await send(await readyToPush())).toMatchObject(outcome);
});
