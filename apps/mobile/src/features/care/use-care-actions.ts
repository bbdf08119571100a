import type { Care, CareDetail } from '@pfs/core/diary/care/care';
import { isUnusualWeighing } from '@pfs/core/diary/feeding/plausibility';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import { deleteCare, saveCare, undoDeleteCare } from '../../data/care/care-actions';
import { useData } from '../../hooks/use-data';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { CARE_NAMES } from '../../text/care';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';

const DELETE_WEIGHT_PROMPT = { title: 'Delete this weight?', confirmLabel: 'Delete', danger: true };

/** Each action gives true if it was done. */
export function useCareActions(pet: Stored<'pet'>, opened: Stored<'care'> | null) {
  const { records } = useData();
  const { newId } = usePlatform();
  const { wasSaved } = useWrite();
  const { isPro } = useProGate();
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
    const saved =
      (await isMeant(care.detail)) && wasSaved(await saveCare(records, id, opened, care));
    if (saved) showToast(`${CARE_NAMES[care.detail.kind]} saved`);
    return saved;
  }

  async function remove(): Promise<boolean> {
    if (opened === null) return false;
    // Putting a weight back edits the profile, which needs Pro.
    const canUndo = isPro || opened.detail.kind !== 'weight';
    if (!canUndo && !(await dialog.confirm(DELETE_WEIGHT_PROMPT))) return false;
    if (!wasSaved(await deleteCare(records, opened))) return false;

    const undo = async () =>
      (await undoDeleteCare(records, opened)) || showToast('Too late to undo');
    showToast(
      `${CARE_NAMES[opened.detail.kind]} deleted`,
      canUndo ? { label: 'Undo', onPress: undo } : undefined,
    );
    return true;
  }

  return { save, remove };
}
