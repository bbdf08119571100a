import { deleteAccount, requestDeletionCode } from '@pfs/core/api/account';
import { ok, type TestServer, type TestUser } from './test-server';

export function lastCodeFor({ mail }: TestServer, email: string): string {
  const code = mail.find(({ to }) => to === email)?.text.match(/^\d{6}$/m)?.[0];
  if (!code) throw new Error(`No code was sent to ${email}.`);
  return code;
}

export async function deleteAccountOf(
  server: TestServer,
  { api, email }: Pick<TestUser, 'api' | 'email'>,
  { leaveRecords = false } = {},
) {
  const { requestId } = await ok(api.call(requestDeletionCode, {}));
  await ok(api.call(deleteAccount, { requestId, code: lastCodeFor(server, email), leaveRecords }));
}
