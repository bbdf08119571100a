import type { GoalProgress, SafeBand } from '@pfs/core/diary/care/goal-progress';
import type { Formats } from './formats';

const PACES = {
  slow: 'That is slower than the safe band. Ask your vet before feeding less.',
  safe: 'That is within the safe band.',
  fast: 'That is faster than the safe band. Ask your vet about feeding more.',
};

export function safePaceText({ pctPerWeek: { min, max } }: SafeBand, { number }: Formats): string {
  return `${number(min, 1)} to ${number(max, 1)}% a week`;
}

export function toGoText(
  { goal, toGoKg }: Pick<GoalProgress, 'goal' | 'toGoKg'>,
  formats: Formats,
): string {
  return goal.aim === 'keep' ? 'reached' : `${formats.bodyWeight(toGoKg)} to ${goal.aim}`;
}

export function goalProgressText(progress: GoalProgress, formats: Formats): string {
  const standing = `Goal ${formats.bodyWeight(progress.goal.weightKg)}: ${toGoText(progress, formats)}.`;
  return progress.pace ? `${standing} ${PACES[progress.pace]}` : standing;
}
