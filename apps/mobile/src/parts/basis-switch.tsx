import { basesFor, type Basis } from '@pfs/core/food/compare';
import type { Food } from '@pfs/core/food/food';
import { useState } from 'react';
import { BASIS_NAMES } from '../text/analysis';
import { Segmented } from '../ui/segmented';

/** The chosen basis, and its switch where these foods have more than one. */
export function useBasis(foods: readonly Food[]) {
  const [chosen, choose] = useState<Basis>('as-fed');
  const bases = basesFor(foods);
  const basis = bases.includes(chosen) ? chosen : 'as-fed';
  const options = bases.map((value) => ({ value, label: BASIS_NAMES[value] }));
  return {
    basis,
    basisSwitch: bases.length > 1 && (
      <Segmented label="Basis" options={options} value={basis} onChange={choose} />
    ),
  };
}
