import { addDays, HOUR_MS, instantOf } from '../values/days';
import { unique } from '../values/lists';
import type { Day } from '../values/schemas';
import { remember } from '../vocabulary/words/remember';

const EARLIEST_MS = 3 * HOUR_MS;

/** One scheduled meal or dose. It counts from `opensAt`, and is asked for until `closesAt`. */
export interface Turn {
  at: number;
  opensAt: number;
  closesAt: number;
}

/** Reminders ask for weeks of the same times for every pet, and a zone's rules are slow to read. */
const instantsOf = remember((key) => {
  const [day = '', timeZone = '', ...times] = key.split('\n');
  return unique(times.map((time) => instantOf(day, time, timeZone))).sort(
    (first, second) => first - second,
  );
});

/** These times on the day before, the day itself and the day after, in order. */
export function instantsAround(day: Day, times: readonly string[], timeZone: string): number[][] {
  return [addDays(day, -1), day, addDays(day, 1)].map((each) =>
    instantsOf([each, timeZone, ...times].join('\n')),
  );
}

/** Each opens three hours early, or by `earlyShare` of the gap before it, and closes as the next opens. */
export function turnsOn(
  day: Day,
  times: readonly string[],
  timeZone: string,
  earlyShare: number,
): Turn[] {
  const days = instantsAround(day, times, timeZone);
  const [around, own = []] = [days.flat(), days[1]];

  function opensAt(at: number): number {
    const previous = Math.max(...around.filter((other) => other < at));
    return at - Math.min(EARLIEST_MS, (at - previous) * earlyShare);
  }

  return own.map((at) => ({
    at,
    opensAt: opensAt(at),
    closesAt: opensAt(Math.min(...around.filter((other) => other > at))),
  }));
}
