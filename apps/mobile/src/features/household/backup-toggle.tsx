import { useData } from '../../hooks/use-data';
import { useProGate } from '../../hooks/use-pro-gate';
import { STORAGE_FAILED } from '../../text/saving';
import { showToast } from '../../ui/toast';
import { ToggleRow } from '../../ui/toggle-row';
import { useSyncStatus } from './use-sync-status';

function describe(backupOn: boolean, isPro: boolean): string {
  if (!backupOn) return 'Off. New records stay on this device, and sharing is disabled.';
  return isPro
    ? 'Records and photos are kept on the server and shared with your household.'
    : 'Paused until Pro is active. You still get your records, and deletes still go through.';
}

export function BackupToggle() {
  const { sync } = useData();
  const { backupOn } = useSyncStatus();
  const { isPro, withPro } = useProGate();
  const setBackup = (on: boolean) => sync.setBackup(on).catch(() => showToast(STORAGE_FAILED));
  return (
    <ToggleRow
      label="Cloud backup"
      detail={describe(backupOn, isPro)}
      value={backupOn && isPro}
      onChange={(on) => withPro(() => setBackup(on))}
    />
  );
}
