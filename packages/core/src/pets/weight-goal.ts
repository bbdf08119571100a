import type { Day } from '../values/schemas';
import { needsGrowthFood } from './life-stage';
import type { Pet, WeightGoal } from './pet';

/** Without this margin, a drink of water would put a pet back on its diet. */
const AT_GOAL_WITHIN = 0.01;

export interface ActiveGoal extends WeightGoal {
  aim: 'lose' | 'keep' | 'gain';
}

/** A pet that is growing, pregnant or nursing is never put on a diet, so its goal waits. */
export function activeGoal(pet: Pet, today: Day): ActiveGoal | null {
  const { weightGoal: goal, weightKg } = pet;
  if (goal === null || needsGrowthFood(pet, today)) return null;
  const excess = Number((weightKg / goal.weightKg - 1).toFixed(4));
  if (Math.abs(excess) <= AT_GOAL_WITHIN) return { ...goal, aim: 'keep' };
  return { ...goal, aim: excess > 0 ? 'lose' : 'gain' };
}
