import { expect, test as setup } from '@playwright/test';
import { runCommand, webApp } from './builds';

setup('export the web app with its stand-ins', async () => {
  setup.skip('bundlerUrl' in webApp, 'A running bundler serves it');
  const { stdout } = await runCommand('npm run build -w @pfs/dev-mobile');
  expect(stdout).toContain('index.html');
});
