import { SEARCH_LENGTH, searchProducts, type SearchResult } from '@pfs/core/api/catalogue';
import { fits } from '@pfs/core/food/fit';
import type { Food } from '@pfs/core/food/food';
import { judgeForPets, type PetVerdict } from '@pfs/core/food/pet-verdicts';
import { foodOfListed } from '@pfs/core/reading/scan/listed-food';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useToday } from '../../hooks/use-formats';
import { useOnline } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useApi } from '../../hooks/use-session';
import { useOwnFoods } from '../../hooks/use-shopping';
import type { Filters } from './filters';

const TYPING_PAUSE_MS = 150;
const ROWS_IN_VIEW = 6;

export interface FoundFood {
  listed: SearchResult;
  food: Food;
  verdicts: PetVerdict[];
}

export interface FoodSearch {
  status: 'needs-pro' | 'offline' | 'searching' | 'failed' | 'done';
  /** While searching, those of the last search that pass the present filter. */
  rows: FoundFood[];
  /** The catalogue can't be asked, or its latest answer gave no rows. */
  isEmpty: boolean;
  hasMore: boolean;
  failure: string;
  retry: () => unknown;
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function useFoodSearch(typed: string, filters: Filters): FoodSearch {
  const api = useApi();
  const online = useOnline();
  const today = useToday();
  const { isPro } = useProGate();
  const { data: ownFoods } = useOwnFoods();
  const { pets, fitting, species, isShown } = filters;

  const query = useAfterPause(typed);
  const input = { query, species, fits: fitting?.sensitivities };
  const canAsk = isPro && online && query.length >= SEARCH_LENGTH.min;
  const { data, isPlaceholderData, refetch } = useQuery({
    queryKey: ['catalogue-search', input],
    queryFn: ({ signal }) => api.call(searchProducts, input, { signal }),
    enabled: canAsk,
    placeholderData: keepPreviousData,
  });
  const answer = canAsk && ownFoods ? data : undefined;
  const found = answer?.ok ? answer.value : null;

  // The rows in view are judged and drawn first, and the rest straight afterwards.
  const isNew = useDeferredValue(found) !== found;
  const count = isNew && !fitting ? ROWS_IN_VIEW : undefined;
  const judged = useMemo(
    () =>
      (found?.results.slice(0, count) ?? [])
        .map((listed) => ({ listed, food: foodOfListed(listed, ownFoods) }))
        .filter(({ food }) => !fitting || fits(food, fitting, today))
        .map((row) => ({ ...row, verdicts: judgeForPets(row.food, pets, today) })),
    [found, count, ownFoods, fitting, pets, today],
  );
  const rows = judged.map((row) => ({
    ...row,
    verdicts: row.verdicts.filter(({ pet }) => isShown(pet)),
  }));

  function status(): FoodSearch['status'] {
    if (!isPro) return 'needs-pro';
    if (!online) return 'offline';
    if (!answer || isPlaceholderData || query !== typed) return 'searching';
    return answer.ok ? 'done' : 'failed';
  }

  return {
    status: status(),
    rows,
    isEmpty: !isPro || !online || (answer !== undefined && rows.length === 0),
    hasMore: found?.hasMore ?? false,
    failure: answer?.ok === false ? answer.message : '',
    retry: refetch,
  };
}
