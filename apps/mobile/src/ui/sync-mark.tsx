import type { RecordType, Stored } from '@pfs/core/sync/record-types';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { PRO_NEEDED } from '../text/saving';
import { Badge } from './chip';

export function SyncMark({ state }: { state: Stored<RecordType>['syncState'] }) {
  if (state === 'waiting') return <Badge icon={Clock} label="Waiting to sync" />;
  if (state === 'refused') return <Badge icon={Lock} tone="warning" label={PRO_NEEDED} />;
  return null;
}
