import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { SyncStatus } from '../../data/household-data';
import { useData } from '../../hooks/use-data';
import { useProfile, useSession } from '../../hooks/use-session';
import { listOf } from '../../text/grammar';
import { useDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { countOfChanges } from './household-text';
import { useEraseDevice } from './use-erase-device';

/** A request that hangs must not keep someone signed in. */
const LAST_SYNC_WAIT_MS = 5000;

function costOfErasing({ waiting, refused, rejected }: SyncStatus, earlierPets: string[]): string {
  const unsent = waiting + refused + rejected;
  const deviceOnly = listOf([
    'drafts',
    'queued scans',
    'training history',
    ...earlierPets.map((name) => `the records of ${name} from your earlier household`),
  ]);
  return unsent === 0
    ? `This household’s records are backed up. Erasing loses ${deviceOnly}.`
    : `Erasing loses ${countOfChanges(unsent)} not yet backed up, along with ${deviceOnly}. Records that you keep are here when you sign in again.`;
}

export function SignOutRow() {
  const session = useSession();
  const dialog = useDialog();
  const { user } = useProfile();
  const { records, sync, earlierCopies } = useData();
  const eraseDevice = useEraseDevice();
  const [syncing, setSyncing] = useState(false);

  async function signOut() {
    if (syncing) return;
    setSyncing(true);
    await Promise.race([
      records.settleDeletes().then(sync.run, sync.run),
      new Promise((resolve) => setTimeout(resolve, LAST_SYNC_WAIT_MS)),
    ]);
    setSyncing(false);

    const choice = await dialog.choose({
      title: 'Keep your records on this device?',
      message: costOfErasing(sync.status.getState(), await earlierCopies.petNames()),
      choices: [
        { value: 'keep', label: 'Keep and sign out' },
        { value: 'erase', label: 'Erase and sign out', variant: 'danger' },
      ],
    });
    if (choice) await session.signOut();
    if (choice === 'erase') await eraseDevice('Erased from this device');
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      detail={syncing ? 'Syncing…' : user.email}
      onPress={signOut}
    />
  );
}
