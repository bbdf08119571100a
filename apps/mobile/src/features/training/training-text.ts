import type { TrainingSession } from '@pfs/core/training/session';
import { countOf } from '../../text/grammar';

export function stopwatchText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function tallyText({
  clicks,
  treats,
  seconds,
}: Pick<TrainingSession, 'clicks' | 'treats' | 'seconds'>): string {
  const length = seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
  return `${countOf(clicks, 'click')} · ${countOf(treats, 'treat')} · ${length}`;
}
