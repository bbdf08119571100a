import { loadTrialToday, type TrialToday } from '../../data/trial/trials';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';

export function useTrialToday(petId: string): TrialToday | null {
  const today = useToday();
  const { timeZone } = useFormats();
  const { data = null } = useLiveQuery({
    key: ['trial-today', petId, today, timeZone],
    load: ({ records }) => loadTrialToday(records, petId, today, timeZone),
  });
  return data;
}
