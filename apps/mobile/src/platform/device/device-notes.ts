import { Storage } from 'expo-sqlite/kv-store';
import type { DeviceNotes } from '../../ports/device';

export const deviceNotes: DeviceNotes = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
};
