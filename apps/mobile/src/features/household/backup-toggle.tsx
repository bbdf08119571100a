import { useData } from '../../hooks/use-data';
import { useProGate } from '../../hooks/use-pro-gate';
import { STORAGE_FAILED } from '../../text/saving';
import { showToast } from '../../ui/toast';
import { ToggleRow } from '../../ui/toggle-row';
import { useHousehold } from './use-household';
import { useSyncStatus, useSyncThenRefresh } from './use-sync-status';

function describe(backupOn: boolean, isPro: boolean, hasInvite: boolean): string {
  if (!backupOn && hasInvite)
    return 'Off. New records stay on this device. Your household’s invite code still works.';
  if (!backupOn) return 'Off. New records stay on this device, and sharing is disabled.';
  return isPro
    ? 'Records and photos are kept on the server and shared with your household.'
    : 'Paused until Pro is active. You still get your records, and deletes and your vet’s number still go through.';
}

export function BackupToggle() {
  const { sync } = useData();
  const { backupOn } = useSyncStatus();
  const { invite } = useHousehold();
  const { isPro, withPro } = useProGate();
  const syncThenRefresh = useSyncThenRefresh();
  const setBackup = (on: boolean) =>
    sync.setBackup(on).then(syncThenRefresh, () => showToast(STORAGE_FAILED));
  return (
    <ToggleRow
      label="Cloud backup"
      detail={describe(backupOn, isPro, invite !== null)}
      value={backupOn && isPro}
      onChange={(on) => withPro(() => setBackup(on))}
    />
  );
}
