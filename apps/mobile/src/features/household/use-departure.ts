import type { Profile } from '@pfs/core/api/account';
import { joinHousehold, leaveHousehold } from '@pfs/core/api/households';
import { useData } from '../../hooks/use-data';
import { useApi, useProfile } from '../../hooks/use-session';
import type { ApiResult } from '../../ports/api';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { leavingWarning } from './household-text';
import { useHousehold, useProfileChange } from './use-household';

const COPY_STAYS =
  'This device keeps a copy of the pets and their records, which you can bring into another household.';
const COPY_GOES = 'A copy of the pets and their records goes with you.';

export function useDeparture() {
  const api = useApi();
  const dialog = useDialog();
  const profile = useProfile();
  const household = useHousehold();
  const { records, sync, earlierCopies } = useData();
  const { send, busy, failure } = useProfileChange();

  /** If the wish can't be saved, the next household offers the copy instead. */
  const bringAlong = (wanted: boolean) => earlierCopies.bringAlong(wanted).catch(() => undefined);

  /** The household is closed to this device from the moment it goes, so it settles up first. */
  async function depart(go: () => Promise<ApiResult<Profile>>, withPets: boolean) {
    await records.settleDeletes().then(sync.run, sync.run);
    const fetched = await sync.fetchEverything();
    if (!fetched.ok) return fetched;

    await bringAlong(withPets);
    const result = await go();
    const stayed = !result.ok || result.value.household?.id === household.id;
    if (stayed) await bringAlong(false);
    if (stayed && result.ok)
      showToast(`That code is for ${household.name}, which you’re already in`);
    return result;
  }

  function confirm(confirmLabel: string, withPets: boolean) {
    const message = `${leavingWarning(household, profile)} ${withPets ? COPY_GOES : COPY_STAYS}`;
    return dialog.confirm({
      title: `Leave ${household.name}?`,
      message,
      confirmLabel,
      danger: true,
    });
  }

  async function leave() {
    if (await confirm('Leave', false))
      await send(depart(() => api.call(leaveHousehold, {}), false));
  }

  async function join({ code, withPets }: { code: string; withPets: boolean }) {
    if (!(await confirm('Leave and join', withPets))) return;
    await send(depart(() => api.call(joinHousehold, { code }), withPets));
  }

  return { leave, join, busy, failure };
}
