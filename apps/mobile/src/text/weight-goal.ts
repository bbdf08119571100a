import type { GoalProgress, SafeBand } from '@pfs/core/diary/care/goal-progress';
import type { ActiveGoal } from '@pfs/core/pets/weight-goal';
import type { Formats } from './formats';

const PACES = {
  slow: 'The loss is slower than the safe band. Ask your vet before feeding less.',
  safe: 'The loss is within the safe band.',
  fast: 'The loss is faster than the safe band. Ask your vet about feeding more.',
};

export function safePaceText({ pctPerWeek: { min, max } }: SafeBand, { number }: Formats): string {
  return `${number(min, 1)} to ${number(max, 1)}% a week`;
}

export function goalText({ weightKg, aim, toGoKg }: ActiveGoal, { bodyWeight }: Formats): string {
  return `${bodyWeight(weightKg)}: ${aim === 'keep' ? 'reached' : `${bodyWeight(toGoKg)} to ${aim}`}`;
}

export function goalProgressText({ goal, pace }: GoalProgress, formats: Formats): string {
  const standing = `Goal ${goalText(goal, formats)}.`;
  return pace ? `${standing} ${PACES[pace]}` : standing;
}
