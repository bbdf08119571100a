import type { Profile } from '@pfs/core/api/account';
import type { Account, Session } from '../data/session/session';
import type { Api } from '../ports/api';
import { createRequiredContext } from '../ui/required-context';

export const [SessionContext, useSession] = createRequiredContext<Session>('Session');

const [AccountContext, useAccount] = createRequiredContext<Account>('Account');
export { AccountContext };

export function useProfile(): Profile {
  return useAccount().profile;
}

export function useApi(): Api {
  return useAccount().api;
}

/** Names a record's author to follow "by". */
export function useAuthorName(): (authorId: string | null) => string {
  const { user, household } = useProfile();
  return (authorId) => {
    if (authorId === user.id) return 'you';
    return household?.members.find(({ id }) => id === authorId)?.displayName ?? 'another member';
  };
}
