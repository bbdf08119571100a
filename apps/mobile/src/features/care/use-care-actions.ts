import type { Care } from '@pfs/core/diary/care/care';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import type { Change } from '../../data/household-data';
import { usePlatform } from '../../hooks/use-platform';
import { useWeightCheck } from '../../hooks/use-weight-check';
import { useWrite } from '../../hooks/use-write';
import { CARE_NAMES } from '../../text/care';
import { showToast } from '../../ui/toast';

/** Each action gives true if it was done. */
export function useCareActions(pet: Stored<'pet'>, opened: Stored<'care'> | null) {
  const { newId } = usePlatform();
  const { write, removeWithUndo } = useWrite();
  const { checkWeighing } = useWeightCheck();
  const [id] = useState(() => opened?.id ?? newId());

  const check = async ({ at, detail }: Care) =>
    detail.kind === 'weight' && detail !== opened?.detail
      ? checkWeighing(pet, { id: opened?.id, at, weightKg: detail.weightKg })
      : [];

  async function save(care: Care): Promise<boolean> {
    const change: Change = opened
      ? { action: 'update', type: 'care', id, before: opened, after: care }
      : { action: 'create', type: 'care', id, fields: care };
    const mends = await check(care);
    const saved = mends !== null && (await write([change, ...mends]));
    if (saved) showToast(`${CARE_NAMES[care.detail.kind]} saved`);
    return saved;
  }

  const remove = async () =>
    opened !== null && removeWithUndo('care', id, `${CARE_NAMES[opened.detail.kind]} deleted`);

  return { save, remove };
}
