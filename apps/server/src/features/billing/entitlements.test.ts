import { getEntitlement, recordPurchase } from '@pfs/core/api/billing';
import { createInvite, removeMember } from '@pfs/core/api/households';
import { DAY_MS } from '@pfs/core/values/days';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../../../test/test-server';
import { runCommand } from '../../operator-commands';
import { grantPro } from './entitlements';

const server = await startTestServer();
afterAll(server.close);

const entitlementOf = (user) => ok(user.api.call(getEntitlement, {}));
const useProRoute = async (user) => (await user.api.call(createInvite, {})).code ?? 'allowed';
const operate = (...args) => runCommand(server.databaseUrl, args);

test('one token follows the records through a purchase, its expiry and a removal', async () => {
  const owner = await server.signUpOwner({ pro: false });
  const member = await server.signUpMember(owner);
  expect(await useProRoute(member)).toBe('pro-needed');

  await grantPro(server.db, owner.id, server.clock.now() + DAY_MS);
  await server.advanceClock(DAY_MS - 1);
  expect(await useProRoute(member)).toBe('allowed');
  expect(await entitlementOf(member)).toMatchObject({ active: true, source: 'household-owner' });

  await server.advanceClock(1);
  expect(await useProRoute(member)).toBe('pro-needed');
  expect(await entitlementOf(member)).toMatchObject({
    active: false,
    expiresAt: server.clock.now(),
  });

  await server.setPro(owner, true);
  await ok(owner.api.call(removeMember, { userId: member.id }));
  expect(await useProRoute(member)).toBe('not-a-member');
  expect(await entitlementOf(member)).toEqual({ active: false, expiresAt: null, source: 'none' });
});

test('a member’s own Pro covers nobody else', async () => {
  const owner = await server.signUpOwner({ pro: false });
  const [payer, other] = [await server.signUpMember(owner), await server.signUpMember(owner)];
  await server.setPro(payer, true);
  expect(await Promise.all([payer, owner, other].map(useProRoute))).toEqual([
    'allowed',
    'pro-needed',
    'pro-needed',
  ]);
});

test('a store that is not configured is reported as unavailable', async () => {
  const { api } = await server.signUp();
  const result = await api.call(recordPurchase, { store: 'app-store', purchaseToken: 'token' });
  expect(result.code).toBe('unavailable');
});

test('the operator grants Pro to an address before it signs in, and ends it', async () => {
  expect(await operate('pro', 'grant', ' Vet@Example.com')).toMatch(/^vet@example.com has Pro/);
  const user = await server.signUp('vet@example.com');
  expect(await entitlementOf(user)).toEqual({ active: true, expiresAt: null, source: 'operator' });

  expect(await operate('pro', 'end', 'vet@example.com')).toBe('vet@example.com no longer has Pro.');
  await server.advanceClock(DAY_MS);
  expect(await entitlementOf(user)).toMatchObject({ active: false });
});

test.each([
  [['pro', 'end', 'nobody@example.com'], 'nobody@example.com has no account.'],
  [['pro', 'grant'], 'email address'],
  [['pro', 'grant', 'a@example.com', 'b@example.com'], 'Enter one email address'],
  [['pro', 'give'], 'pro grant EMAIL'],
])('the operator is told what is wrong with %j', async (args, message) => {
  await expect(operate(...args)).rejects.toThrow(message);
});
