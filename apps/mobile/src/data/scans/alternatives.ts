import { findAlternatives, type SearchResult } from '@pfs/core/api/catalogue';
import type { Replacing } from '@pfs/core/food/fit';
import type { Api, ApiFailure } from '../../ports/api';

const MAX_REQUESTS = 6;

interface Asking {
  country: string;
  isEnough: (results: SearchResult[]) => boolean;
  signal?: AbortSignal;
}

/** The server knows nothing of limits or life stage, so it is asked again for foods that it hasn't offered. */
export async function fetchAlternatives(
  api: Api,
  { pet, kind }: Pick<Replacing, 'pet' | 'kind'>,
  { country, isEnough, signal }: Asking,
): Promise<{ results: SearchResult[]; failure: ApiFailure | null }> {
  const wanted = { species: pet.species, fits: pet.sensitivities, kind, country };
  const results: SearchResult[] = [];
  for (let asked = 0; asked < MAX_REQUESTS && !isEnough(results); asked += 1) {
    const except = results.map(({ barcode }) => barcode);
    const answer = await api.call(findAlternatives, { ...wanted, except }, { signal });
    if (!answer.ok) return { results, failure: answer };
    if (answer.value.results.length === 0) break;
    results.push(...answer.value.results);
  }
  return { results, failure: null };
}
