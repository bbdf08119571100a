import type { Product } from '@pfs/core/food/product';
import { seedAccount } from '@pfs/dev-server/demo/seed-demo';
import { newRecord, type NewRecord } from '@pfs/dev-server/demo/timeline';
import type { DevServer } from '@pfs/dev-server/start-dev-server';
import { expect, type Page } from '@playwright/test';
import { scanWith } from '../../packages/core/test/sample-foods';
import { newEmail, signIn } from './account';

export function savedScan(product: Partial<Product>) {
  return newRecord('scan', scanWith(product, { createdAt: Date.now(), saved: true }));
}

/** A new owner with Pro, on the Pets tab of a household that holds `records`. Gives their address. */
export async function signInWith(page: Page, server: DevServer, records: NewRecord[]) {
  const email = newEmail();
  await seedAccount(server.context, email, records);
  await signIn(page, email);
  await expect(page.getByRole('button', { name: 'Other entry' }).first()).toBeVisible();
  return email;
}
