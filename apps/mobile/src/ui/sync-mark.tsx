import type { RecordType, Stored } from '@pfs/core/sync/record-types';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { createContext, use } from 'react';
import { PRO_NEEDED } from '../text/saving';
import { Badge } from './chip';

type SyncState = Stored<RecordType>['syncState'];

export const BackupOnContext = createContext(true);

/** With backup off nothing is waiting to be sent, so no record is marked. */
export function useShownSyncState(state: SyncState): SyncState {
  return use(BackupOnContext) ? state : 'synced';
}

export function SyncMark(props: { state: SyncState }) {
  const state = useShownSyncState(props.state);
  if (state === 'waiting') return <Badge icon={Clock} label="Waiting to sync" />;
  if (state === 'refused') return <Badge icon={Lock} tone="warning" label={PRO_NEEDED} />;
  return null;
}
