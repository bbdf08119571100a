import type { Day } from '../values/schemas';
import { needsGrowthFood } from './life-stage';
import type { Pet, WeightGoal } from './pet';

/** Without this margin, a drink of water would put a pet back on its diet. */
const AT_GOAL_WITHIN = 0.01;
const MOST_USUAL_CHANGE = 0.3;

export interface ActiveGoal extends WeightGoal {
  aim: 'lose' | 'keep' | 'gain';
  toGoKg: number;
}

/** A pet that is growing, pregnant or nursing is never put on a diet, so its goal waits. */
export function activeGoal(pet: Pet, today: Day): ActiveGoal | null {
  const { weightGoal: goal, weightKg } = pet;
  if (goal === null || needsGrowthFood(pet, today)) return null;
  const excess = Number((weightKg / goal.weightKg - 1).toFixed(4));
  if (Math.abs(excess) <= AT_GOAL_WITHIN) return { ...goal, aim: 'keep', toGoKg: 0 };
  return { ...goal, aim: excess > 0 ? 'lose' : 'gain', toGoKg: Math.abs(weightKg - goal.weightKg) };
}

/** The calories follow the goal, so a mistyped one would starve the pet. */
export function isUnusualGoal(goalKg: number, { weightKg }: Pet): boolean {
  return Math.abs(goalKg / weightKg - 1) > MOST_USUAL_CHANGE;
}
