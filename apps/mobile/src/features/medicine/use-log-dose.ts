import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { useRef, useState } from 'react';
import { checkDose, type DoseEntry } from '../../data/medicine/check-dose';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import { RECORD_GONE } from '../../text/saving';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { useIsShared, useTelling } from './use-medication';
import { promptFor } from './warning-text';

/** The one way that a dose is logged, so that none skips the check. `log` gives true if it was. */
export function useLogDose() {
  const data = useData();
  const { clock, newId, haptics, online } = usePlatform();
  const { write } = useWrite();
  const dialog = useDialog();
  const telling = useTelling();
  const isShared = useIsShared();
  const [busy, setBusy] = useState(false);
  // A second tap can land before React has drawn the busy button.
  const tapped = useRef(false);

  /** Not held back like other deletes: until it is sent, the others believe the dose was given. */
  async function undo(id: string) {
    if (await write([{ action: 'delete', type: 'dose', id }]))
      await data.records.settleDeletes().then(data.sync.run);
  }

  async function save(medicine: Stored<'medicine'>, entry: DoseEntry): Promise<boolean> {
    const now = clock.now();
    const checked = await checkDose(data, medicine, entry, { now, online: online.get(), isShared });
    if (!checked) {
      showToast(RECORD_GONE);
      return false;
    }
    const { dose, warnings } = checked;
    const prompt = promptFor(warnings, dose, { ...telling, now });
    if (prompt && !(await dialog.confirm(prompt))) return false;

    const id = newId();
    if (!(await write([{ action: 'create', type: 'dose', id, fields: dose }]))) return false;
    // At once, since the phone is about to go back in a pocket.
    void data.sync.run();
    haptics.success();
    showToast(`${dose.name} logged as ${dose.outcome}`, { label: 'Undo', onPress: () => undo(id) });
    return true;
  }

  async function log(
    medicine: Stored<'medicine'>,
    entry: DoseEntry = momentAt(clock.now(), telling.formats.timeZone),
  ): Promise<boolean> {
    if (tapped.current) return false;
    tapped.current = true;
    setBusy(true);
    return save(medicine, entry).finally(() => {
      tapped.current = false;
      setBusy(false);
    });
  }

  return { log, busy };
}
