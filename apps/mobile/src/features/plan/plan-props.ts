import type { Plan } from '@pfs/core/diary/feeding/plan';
import type { ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { Pet } from '@pfs/core/pets/pet';

export interface PlanProps {
  pet: Pet;
  plan: ResolvedPlan;
  /** Gives true if the edit was saved. */
  save: (edit: Partial<Plan>) => Promise<boolean>;
}

export interface EditorProps extends PlanProps {
  onClose?: () => void;
}

export type Editing =
  | { part: 'target' | 'food' | 'energy' }
  | { part: 'amount'; per: 'day' | 'meal' }
  /** One past the last adds a food. */
  | { part: 'fixed'; index: number };

export interface SectionProps extends PlanProps {
  edit: (editing: Editing) => void;
}
