import { expect, test as setup } from '@playwright/test';
import { runCommand } from './builds';

setup('make the release', async () => {
  const { stdout } = await runCommand('npm run build');
  expect(stdout).toContain('index.html');
});
