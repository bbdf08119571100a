import { expect, test, vi } from 'vitest';
import { fetchAlternatives } from './alternatives';

const WANTED = { pet: { species: 'dog', sensitivities: ['chicken'] }, kind: 'dry' };

function catalogueOf(size: number) {
  const shelf = Array.from({ length: size }, (_food, index) => ({ barcode: String(index) }));
  const call = vi.fn((_route, { except }) => {
    const results = shelf.filter(({ barcode }) => !except.includes(barcode)).slice(0, 3);
    return Promise.resolve({ ok: true, value: { results } });
  });
  return { call };
}

test.each([
  ['until the device has enough', { size: 100, enough: 7, requests: 3, found: 9 }],
  ['until the catalogue runs out', { size: 4, enough: 7, requests: 3, found: 4 }],
  ['only so often', { size: 100, enough: 100, requests: 6, found: 18 }],
])('it asks for new foods %s', async (_when, { size, enough, requests, found }) => {
  const api = catalogueOf(size);
  const isEnough = (results) => results.length >= enough;
  const { results } = await fetchAlternatives(api, WANTED, { country: 'GB', isEnough });
  expect(new Set(results).size).toBe(found);
  expect(api.call).toHaveBeenCalledTimes(requests);
});
