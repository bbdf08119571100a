import { exec } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');

const bundlerUrl = process.env.E2E_BUNDLER_URL;

export const webApp = bundlerUrl ? { bundlerUrl } : { exportDir: join(ROOT, 'dev/mobile/dist') };

export function runCommand(command: string, settings = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return promisify(exec)(command, { cwd: ROOT, env });
}
