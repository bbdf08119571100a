import { expect, it } from 'vitest';
import { remove } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

it('can still undo a delete after a refresh', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  await remove(first, 'pet', petId);
  await first.sync.run();

  expect(await first.records.undoDelete('pet', petId)).toBe(true);
  await syncInTurn(first, second);
  expect(await second.records.list('pet')).toHaveLength(1);
});
