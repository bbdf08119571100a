import type { DeviceNotes } from '../../ports/device';

export const deviceNotes: DeviceNotes = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
};
