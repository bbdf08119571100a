import { updateAccount } from '@pfs/core/api/account';
import { z } from 'zod';
import type { Api } from '../../ports/api';
import type { LocalStore } from '../household-data';

const KEY = 'this-device';
const backupSettings = {
  name: 'backup-setting',
  schema: z.object({
    householdId: z.string(),
    on: z.boolean(),
    /** The account remembers the last choice, for the user's next device. */
    reported: z.boolean(),
  }),
};

interface BackupSettingOptions {
  local: LocalStore;
  api: Api;
  householdId: string;
  backupDefault: boolean;
}

export interface BackupSetting {
  isOn: () => boolean;
  set: (on: boolean) => Promise<void>;
  report: () => Promise<void>;
}

/** A new device, or one that has changed household, starts with the account's setting. */
export async function loadBackupSetting(options: BackupSettingOptions): Promise<BackupSetting> {
  const { local, api, householdId, backupDefault } = options;
  const saved = await local.get(backupSettings, KEY);
  let setting =
    saved?.householdId === householdId ? saved : { householdId, on: backupDefault, reported: true };

  function save(next: typeof setting): Promise<void> {
    setting = next;
    return local.put(backupSettings, KEY, next);
  }

  if (setting !== saved) await save(setting);

  return {
    isOn: () => setting.on,
    set: (on) => save({ householdId, on, reported: false }),
    async report() {
      const sent = setting;
      if (sent.reported) return;
      const result = await api.call(updateAccount, { backupOn: sent.on });
      if (result.ok && setting === sent) await save({ ...sent, reported: true });
    },
  };
}
