import { loadMedication } from '../../data/medicine/regimens';
import { useThisMinute } from '../../hooks/use-clock';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useAuthorName, useProfile } from '../../hooks/use-session';
import type { Telling } from './medicine-text';

export function useMedication(petId: string) {
  const today = useToday();
  return useLiveQuery({
    key: ['medication', petId, today],
    load: ({ records }) => loadMedication(records, petId, today),
    keepPrevious: true,
  });
}

export function useTelling(): Telling {
  return { now: useThisMinute(), formats: useFormats(), authorName: useAuthorName() };
}

export function useIsShared(): boolean {
  return (useProfile().household?.members.length ?? 0) > 1;
}
