import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useData } from '../../hooks/use-data';
import { useProfile, useSession } from '../../hooks/use-session';
import { listOf } from '../../text/grammar';
import { useDialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { belongingsInWords, sentences, unsentChanges } from './household-text';
import { useBackupCheck } from './use-backup-check';
import { useEraseDevice } from './use-erase-device';

interface Stakes {
  isChecked: boolean;
  unsent: string;
  earlier: string;
}

function costOfErasing({ isChecked, unsent, earlier }: Stakes): string {
  const deviceOnly = listOf([
    'drafts',
    'queued scans',
    'training history',
    ...(earlier ? [`${earlier} from your earlier household`] : []),
  ]);
  if (isChecked && !unsent)
    return `This household’s records are backed up. Erasing loses ${deviceOnly}.`;
  return sentences(
    !isChecked && 'The cloud copy couldn’t be checked, so this device may have the only one.',
    unsent
      ? `Erasing loses ${unsent} not yet backed up, along with ${deviceOnly}.`
      : `Erasing loses ${deviceOnly} in any case.`,
    'Records that you keep are here when you sign in again.',
  );
}

export function SignOutRow() {
  const session = useSession();
  const dialog = useDialog();
  const { user } = useProfile();
  const { sync, earlierCopies } = useData();
  const checkBackup = useBackupCheck();
  const eraseDevice = useEraseDevice();
  const [checking, setChecking] = useState(false);

  async function readStakes(): Promise<Stakes> {
    setChecking(true);
    const { ok: isChecked } = await checkBackup();
    setChecking(false);
    const earlier = belongingsInWords(await earlierCopies.held());
    return { isChecked, unsent: unsentChanges(sync.status.getState()), earlier };
  }

  async function ask(stakes: Stakes): Promise<'keep' | 'erase' | null> {
    const choice = await dialog.choose({
      title: 'Keep your records on this device?',
      message: costOfErasing(stakes),
      choices: [
        { value: 'keep', label: 'Keep and sign out' },
        { value: 'erase', label: 'Erase and sign out', variant: 'danger' },
      ],
    });
    if (choice !== 'erase' || !stakes.isChecked) return choice;

    // The cloud copy may have been deleted while the question was open.
    const now = await readStakes();
    const isNoWorse = now.isChecked && (!now.unsent || now.unsent === stakes.unsent);
    return isNoWorse ? choice : ask(now);
  }

  async function signOut() {
    if (checking) return;
    const choice = await ask(await readStakes());
    if (choice) await session.signOut();
    if (choice === 'erase') await eraseDevice('Erased from this device');
  }

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      detail={checking ? 'Checking your backup…' : user.email}
      onPress={signOut}
    />
  );
}
