import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../../test/test-server';
import { listen } from '../../../http/listen';
import { importCommand } from '../commands';

const server = await startTestServer();
const folder = await mkdtemp(join(tmpdir(), 'pfs-import-'));
vi.stubEnv('INIT_CWD', folder);
vi.spyOn(process.stderr, 'write').mockReturnValue(true);
beforeEach(() => server.context.pool.query('truncate imported_products'));
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

function line(code, ingredients, modifiedSeconds = 1_600_000_000) {
  return `${JSON.stringify({ code, ingredients_text: ingredients, last_modified_t: modifiedSeconds })}\r\n`;
}
const EXPORT = `\ufeff${line('050000463916', 'Lamb, rice.')}\n{broken\n${line('12345670', '')}`;

async function importFile(name, content) {
  await writeFile(join(folder, name), content);
  return importCommand.run(server.db, [name]);
}

async function storedLists() {
  const rows = await server.db.selectFrom('importedProducts').select('product').execute();
  return rows.map(({ product }) => product.ingredients);
}

test('reports what it kept and why it skipped the rest, and a rerun changes nothing', async () => {
  expect((await importFile('export.jsonl.gz', gzipSync(EXPORT))).split('\n')).toEqual([
    'Read 3 records. Kept 1, of which 1 were new or changed.',
    'Skipped 1: not a product record',
    'Skipped 1: no ingredient list',
  ]);
  expect(await importFile('export.jsonl', EXPORT)).toContain('Kept 1, of which 0 were');
  expect(await storedLists()).toEqual([['Lamb', 'rice']]);
});

test('the last edit of a barcode wins, within one export and across two', async () => {
  await importFile('old.jsonl', EXPORT);
  await importFile('new.jsonl', line('0050000463916', 'Chicken, rice.', 1_700_000_000) + EXPORT);
  await importFile('old.jsonl', EXPORT);
  expect(await storedLists()).toEqual([['Chicken', 'rice']]);
});

test('reads a URL, and names a refusal', async () => {
  const host = await listen('127.0.0.1', 0);
  onTestFinished(() => host.close(0));
  host.http.on('request', ({ url }, response) =>
    response.writeHead(url.startsWith('/export') ? 200 : 404).end(gzipSync(EXPORT)),
  );
  const importPath = (path) =>
    importCommand.run(server.db, [`http://127.0.0.1:${host.port}${path}`]);

  expect(await importPath('/export.jsonl.gz?v=2')).toContain('Kept 1');
  await expect(importPath('/missing.jsonl.gz')).rejects.toThrow('answered 404');
});

test('a missing, cut-off or foreign file fails with its cause', async () => {
  await expect(importCommand.run(server.db, ['absent.jsonl'])).rejects.toThrow('no such file');
  await expect(importFile('cut.jsonl.gz', gzipSync(EXPORT).subarray(0, 60))).rejects.toThrow(
    'unexpected end of file',
  );
  await expect(importFile('export.csv', 'code,name\n1,Lamb')).rejects.toThrow('holds no products');
});
