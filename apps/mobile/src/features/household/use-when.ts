import { dayOf } from '@pfs/core/values/days';
import { useFormats, useToday } from '../../hooks/use-formats';

/** Words an instant as "6:10" today, and otherwise as "9 Jan at 6:10". */
export function useWhen(): (instant: number) => string {
  const { time, shortDate, timeZone } = useFormats();
  const today = useToday();
  return (instant) => {
    const day = dayOf(instant, timeZone);
    return day === today ? time(instant) : `${shortDate(day)} at ${time(instant)}`;
  };
}
