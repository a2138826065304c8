import { useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { accountQueryOptions, type AccountState } from '../services/api/account';
import type { Account, Schemas } from '../services/api/types';
import { useAuthStore } from '../services/auth/authStore';

/** An account that has finished onboarding. */
export type Member = Account & { profile: NonNullable<Account['profile']> };

type AccountGate =
  | { status: 'signedOut' | 'loading' | 'onboarding' }
  | { status: 'suspended'; suspension: Schemas['Suspension'] }
  | { status: 'member'; member: Member };

const AccountContext = createContext<AccountGate>({ status: 'signedOut' });

function getAccountGate(isSignedIn: boolean, account: AccountState | undefined): AccountGate {
  if (!isSignedIn) return { status: 'signedOut' };
  if (!account) return { status: 'loading' };
  if ('suspension' in account) return { status: 'suspended', suspension: account.suspension };
  if (!account.profile) return { status: 'onboarding' };
  return { status: 'member', member: { ...account, profile: account.profile } };
}

/** Remounts `children` when the status changes, so no screen or sheet outlives its account. */
export function AccountProvider({ children }: PropsWithChildren) {
  const isSignedIn = useAuthStore((state) => state.token !== null);
  const { data: account } = useQuery({ ...accountQueryOptions, enabled: isSignedIn });
  const gate = useMemo(() => getAccountGate(isSignedIn, account), [isSignedIn, account]);
  return (
    <AccountContext key={gate.status} value={gate}>
      {children}
    </AccountContext>
  );
}

export function useAccountGate(): AccountGate {
  return use(AccountContext);
}

export function useMember(): Member {
  const gate = useAccountGate();
  if (gate.status !== 'member') throw new Error(`useMember was called in status ${gate.status}.`);
  return gate.member;
}
