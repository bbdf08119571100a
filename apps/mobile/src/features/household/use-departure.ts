import { getProfile, rosterOf, type Profile, type Roster } from '@pfs/core/api/account';
import { joinHousehold, leaveHousehold } from '@pfs/core/api/households';
import { useData } from '../../hooks/use-data';
import { useHasAny } from '../../hooks/use-records';
import { useApi, useSession } from '../../hooks/use-session';
import type { ApiResult } from '../../ports/api';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import { leavingWarning } from './household-text';
import { CHECK_TIMEOUT_MS, useBackupCheck } from './use-backup-check';
import { useHousehold, useProfileChange } from './use-household';
import { DECLINED, useLastFetch } from './use-last-fetch';

interface Departure {
  confirmLabel: string;
  withRecords: boolean;
  go: (shown: Roster) => Promise<ApiResult<Profile>>;
}

export function useDeparture() {
  const api = useApi();
  const session = useSession();
  const dialog = useDialog();
  const { id: householdId } = useHousehold();
  const { earlierCopies } = useData();
  const hasMedicines = useHasAny('medicine');
  const checkBackup = useBackupCheck();
  const fetchForLastTime = useLastFetch();
  const { send, busy, failure } = useProfileChange();

  /** If the wish can't be saved, the next household offers the copy instead. */
  const bringAlong = (wanted: boolean) => earlierCopies.bringAlong(wanted).catch(() => undefined);

  /** The household is closed to this device from the moment it goes, so it settles up first. */
  async function depart({ confirmLabel, withRecords, go }: Departure): Promise<ApiResult<Profile>> {
    const [fresh, checked] = await Promise.all([
      api.call(getProfile, {}, { timeoutMs: CHECK_TIMEOUT_MS }),
      checkBackup(),
    ]);
    if (!fresh.ok || fresh.value.household?.id !== householdId) return fresh;
    if (!checked.ok) return checked;
    const { household } = fresh.value;
    session.setProfile(fresh.value);

    const agreed = await dialog.confirm({
      title: `Leave ${household.name}?`,
      message: leavingWarning(household, fresh.value, {
        status: checked.value,
        withRecords,
        hasMedicines,
      }),
      confirmLabel,
      danger: true,
    });
    const fetched = agreed ? await fetchForLastTime('Leave anyway') : DECLINED;
    if (!fetched.ok) return fetched;

    await bringAlong(withRecords);
    const result = await go(rosterOf(household));
    const stayed = !result.ok || result.value.household?.id === householdId;
    if (stayed) await bringAlong(false);
    if (stayed && result.ok)
      showToast(`That code is for ${household.name}, which you’re already in`);
    return result;
  }

  const leave = () =>
    send(
      depart({
        confirmLabel: 'Leave',
        withRecords: false,
        go: (shown) => api.call(leaveHousehold, { shown }),
      }),
    );

  const join = ({ code, withRecords }: { code: string; withRecords: boolean }) =>
    send(
      depart({
        confirmLabel: 'Leave and join',
        withRecords,
        go: (shown) => api.call(joinHousehold, { code, shown }),
      }),
    );

  return { leave, join, busy, failure };
}
