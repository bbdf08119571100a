import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS } from '@pfs/core/values/days';
import { afterAll, expect, test } from 'vitest';
import { barcodeAt } from '../../../../test/barcode-at';
import { startTestServer } from '../../../../test/test-server';
import { listen } from '../../../http/listen';
import { refreshCatalogue } from './refresh';

const [server, host] = await Promise.all([startTestServer(), listen('127.0.0.1', 0)]);
afterAll(() => Promise.all([server.close(), host.close(0)]));

/** Long enough for its first product to be saved before its end is read. */
function exportOf(ingredients_text) {
  const others = Array.from({ length: 9000 }, (_, index) => ({ code: barcodeAt(index + 1) }));
  const records = [{ code: barcodeAt(0), ingredients_text }, ...others];
  return gzipSync(records.map((record) => JSON.stringify(record)).join('\n'));
}

test('one server refreshes each day, and a failure changes nothing until the next try', async () => {
  let body = exportOf('Lamb, rice');
  const agents = [];
  host.http.on('request', ({ headers }, response) => {
    agents.push(headers['user-agent']);
    response.end(body);
  });
  const source = {
    address: `http://127.0.0.1:${host.port}/all.jsonl.gz`,
    contact: 'ops@example.com',
  };
  const refresh = () => refreshCatalogue(server.context, source, new AbortController().signal);
  const stored = async () =>
    (await server.db.selectFrom('importedProducts').select('product').executeTakeFirst()).product
      .ingredients;

  await Promise.all([refresh(), refresh()]);
  await server.advanceClock(DAY_MS - HOUR_MS);
  await refresh();
  expect(agents).toEqual(['PetFoodScanner/1.0 (ops@example.com)']);

  await server.advanceClock(HOUR_MS);
  body = exportOf('Duck, rice').subarray(0, -20);
  await expect(refresh()).rejects.toThrow('unexpected end of file');
  await refresh();
  expect([agents.length, await stored()]).toEqual([2, ['Lamb', 'rice']]);

  await server.advanceClock(HOUR_MS);
  body = exportOf('Duck, rice');
  await refresh();
  expect(await stored()).toEqual(['Duck', 'rice']);
});
