import type { Agenda } from '@pfs/core/diary/reminders/reminders';
import { loadAgenda } from '../../data/reminders/agenda';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';

export function useAgenda(): Agenda | undefined {
  const today = useToday();
  const { timeZone } = useFormats();
  return useLiveQuery({
    key: ['agenda', today, timeZone],
    load: (data) => loadAgenda(data, today, timeZone),
  }).data;
}
