import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

export function newEmail(role = 'owner') {
  return `${role}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Newest first. */
export async function mailTo(page: Page, email: string) {
  return (await (await page.request.get('/dev/mail', { params: { to: email } })).json()).messages;
}

export async function emailedCode(page: Page, email: string): Promise<string> {
  return (await mailTo(page, email))[0].text.match(/\b\d{6}\b/)[0];
}

/** The app learns of it on its next start, refresh or refused request. */
export async function setPro(page: Page, email: string, active: boolean) {
  await expect(await page.request.post('/dev/pro', { data: { email, active } })).toBeOK();
}

export async function signIn(page: Page, email: string, readCode = () => emailedCode(page, email)) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(await readCode());
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(code).toBeHidden();
}

export async function createHousehold(page: Page) {
  await page.getByRole('textbox', { name: 'Household name' }).fill('Home');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Owner');
  await page.getByRole('button', { name: 'Create household' }).click();
  await expect(page.getByRole('heading', { name: 'Pets' })).toBeVisible();
}

/** A new owner, on the Pets tab. Gives their email address. */
export async function signUp(page: Page, { pro = true } = {}) {
  const email = newEmail();
  await signIn(page, email);
  if (pro) await setPro(page, email, true);
  await createHousehold(page);
  return email;
}

/** A new user who joins on the first-run screen. Gives their email address. */
export async function joinWithCode(page: Page, inviteCode: string, email = newEmail('member')) {
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Join with a code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Member');
  await page.getByRole('button', { name: 'Join household' }).click();
  await expect(page.getByRole('heading', { name: 'Pets' })).toBeVisible();
  return email;
}
