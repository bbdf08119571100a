import { execSync } from 'node:child_process';
import { join } from 'node:path';

const exportDir = join(import.meta.dirname, '../../dev/mobile/dist');
const bundlerUrl = process.env.E2E_BUNDLER_URL;

export const webApp = bundlerUrl ? { bundlerUrl } : { exportDir };

export default function buildWebApp() {
  if (!bundlerUrl)
    execSync('npm run build -w @pfs/dev-mobile', {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}
