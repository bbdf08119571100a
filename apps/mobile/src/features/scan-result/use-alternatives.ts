import { MAX_ALTERNATIVES, type SearchResult } from '@pfs/core/api/catalogue';
import { chooseAlternatives, type Replacing } from '@pfs/core/food/fit';
import { foodOfListed } from '@pfs/core/reading/scan/listed-food';
import { countryOf } from '@pfs/core/values/country';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ScannedFood } from '../../data/household-data';
import { fetchAlternatives } from '../../data/scans/alternatives';
import { usePlatform } from '../../hooks/use-platform';
import { useApi } from '../../hooks/use-session';

/** The household's own foods, topped up from the catalogue if it `mayAsk`. */
export function useAlternatives(replacing: Replacing, ownFoods: ScannedFood[], mayAsk: boolean) {
  const api = useApi();
  const country = countryOf(usePlatform().locale);
  const own = useMemo(
    () => chooseAlternatives(ownFoods, replacing, MAX_ALTERNATIVES),
    [ownFoods, replacing],
  );
  const hasRoom = own.length < MAX_ALTERNATIVES;

  function toppedUp(results: SearchResult[]) {
    const listed = results.map((result) => foodOfListed(result, ownFoods));
    return chooseAlternatives([...own, ...listed], replacing, MAX_ALTERNATIVES);
  }
  const isEnough = (results: SearchResult[]) => toppedUp(results).length === MAX_ALTERNATIVES;

  const { data: answer, refetch } = useQuery({
    queryKey: ['alternatives', replacing, country, own.map(({ id }) => id)],
    queryFn: ({ signal }) => fetchAlternatives(api, replacing, { country, isEnough, signal }),
    enabled: mayAsk && hasRoom,
  });
  const results = answer?.results ?? [];
  const foods = toppedUp(results);
  const listed = results.filter(({ barcode }) => foods.some((food) => food.barcode === barcode));
  return { foods, listed, hasRoom, answer, retry: refetch };
}
