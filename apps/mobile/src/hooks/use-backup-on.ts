import { useStore } from 'zustand';
import { useData } from './use-data';

export function useBackupOn(): boolean {
  return useStore(useData().sync.status, ({ backupOn }) => backupOn);
}
