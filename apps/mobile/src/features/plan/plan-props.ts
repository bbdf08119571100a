import type { Plan } from '@pfs/core/diary/feeding/plan';
import type { ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Change } from '../../data/household-data';

export interface PlanProps {
  pet: Stored<'pet'>;
  plan: ResolvedPlan;
  /** The open one. */
  trial: Stored<'trial'> | null;
  /** Gives true if the edit was saved. */
  save: (edit: Partial<Plan>, alongWith?: Change[]) => Promise<boolean>;
}

export interface EditorProps extends PlanProps {
  onClose?: () => void;
}

export type Editing =
  | { part: 'target' | 'food' | 'energy' | 'goal' | 'switch' }
  | { part: 'amount'; per: 'day' | 'meal' }
  /** One past the last adds a food. */
  | { part: 'fixed'; index: number };

export interface SectionProps extends PlanProps {
  edit: (editing: Editing) => void;
}
