import { dayOf, HOUR_MS } from '../../values/days';
import type { Turn } from '../daily-turns';
import type { Dose, Medicine } from './records';
import { nextTurn, passedTurn, type Regimen } from './turns';

const OVERDUE_AFTER_MS = HOUR_MS;
/** So that a bedtime dose is still in view for whoever comes home after midnight. */
const STILL_NEWS_MS = 8 * HOUR_MS;

/** How a medicine stands at one moment. */
export interface Standing<M extends Medicine = Medicine, D extends Dose = Dose> {
  medicine: M;
  turn: Turn | null;
  /** The turn is open, or is today's first. */
  isWaiting: boolean;
  isOverdue: boolean;
  passed: Turn | null;
  last: D | null;
  isForToday: boolean;
}

export function standingOf<M extends Medicine, D extends Dose>(
  regimen: Regimen<M, D>,
  now: number,
  deviceZone: string,
): Standing<M, D> {
  const { medicine, doses } = regimen;
  const today = dayOf(now, deviceZone);
  const isToday = ({ at }: { at: number }) => dayOf(at, deviceZone) === today;
  const turn = nextTurn(regimen, now);
  const passed = passedTurn(regimen, now);
  const [last = null] = [...doses].sort((first, second) => second.at - first.at);

  const isFresh = last !== null && (isToday(last) || Math.abs(now - last.at) < STILL_NEWS_MS);
  const isWaiting = turn !== null && (turn.opensAt <= now || (isToday(turn) && !isFresh));
  const isPast = turn !== null && now - turn.at > OVERDUE_AFTER_MS;
  const isOverdue = isPast && (medicine.schedule.kind === 'daily' || !isToday(turn));
  return {
    medicine,
    turn,
    isWaiting,
    isOverdue,
    passed,
    last,
    isForToday: isWaiting || isFresh || passed !== null,
  };
}
