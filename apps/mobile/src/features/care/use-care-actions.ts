import type { Care, CareDetail } from '@pfs/core/diary/care/care';
import { isUnusualWeighing } from '@pfs/core/diary/feeding/plausibility';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import type { Change } from '../../data/household-data';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import { CARE_NAMES } from '../../text/care';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';

/** Each action gives true if it was done. */
export function useCareActions(pet: Stored<'pet'>, opened: Stored<'care'> | null) {
  const { newId } = usePlatform();
  const { write, removeWithUndo } = useWrite();
  const dialog = useDialog();
  const formats = useFormats();
  const [id] = useState(() => opened?.id ?? newId());

  async function isMeant(detail: CareDetail): Promise<boolean> {
    if (
      detail === opened?.detail ||
      detail.kind !== 'weight' ||
      !isUnusualWeighing(detail.weightKg, pet)
    )
      return true;
    return dialog.confirm({
      ...DOUBT_PROMPT,
      title: `Is ${formats.bodyWeight(detail.weightKg)} right?`,
      message: `${pet.name} last weighed ${formats.bodyWeight(pet.weightKg)}, and portions are worked out from the newest weight.`,
    });
  }

  async function save(care: Care): Promise<boolean> {
    const change: Change = opened
      ? { action: 'update', type: 'care', id, before: opened, after: care }
      : { action: 'create', type: 'care', id, fields: care };
    const saved = (await isMeant(care.detail)) && (await write([change]));
    if (saved) showToast(`${CARE_NAMES[care.detail.kind]} saved`);
    return saved;
  }

  const remove = async () =>
    opened !== null && removeWithUndo('care', id, `${CARE_NAMES[opened.detail.kind]} deleted`);

  return { save, remove };
}
