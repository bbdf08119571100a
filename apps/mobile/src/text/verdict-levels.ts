import type { Verdict } from '@pfs/core/food/verdict';

export const VERDICT_NAMES: Record<Verdict['level'], string> = {
  avoid: 'Avoid',
  caution: 'Caution',
  unknown: 'Unknown',
  suitable: 'Suitable by data',
};
