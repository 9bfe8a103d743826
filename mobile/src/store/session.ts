import type { Account, Membership } from '@hakobicho/domain/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  /** In memory only. `TokenStorage` holds the persistent copy. */
  token: string | null;
  account: Account | null;
  selectedBusinessId: string | null;
  /** The invitations for which Join has already opened by itself since signing in. */
  promptedInvitationTokens: string[];
  /** While set, Welcome is shown above the signed-in screens, which stay mounted. */
  interruption: { reason: 'unauthorized' | 'unreachable' } | null;
  /** The user chose to continue without the API. Cleared by the next successful request. */
  isWorkingOffline: boolean;
}

export const SIGNED_OUT: Session = {
  token: null,
  account: null,
  selectedBusinessId: null,
  promptedInvitationTokens: [],
  interruption: null,
  isWorkingOffline: false,
};

export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, selectedBusinessId, promptedInvitationTokens }) => ({
      account,
      selectedBusinessId,
      promptedInvitationTokens,
    }),
    skipHydration: true,
  }),
);

/** The selected membership, or else the first active one, or else the first former one. */
export function selectMembership({ account, selectedBusinessId }: Session): Membership | undefined {
  const memberships = account?.memberships ?? [];
  const selected = memberships.find(({ businessId }) => businessId === selectedBusinessId);
  return selected ?? memberships.find(({ status }) => status === 'active') ?? memberships[0];
}

export const useMembership = (): Membership | undefined => useSession(selectMembership);
/** True while the selected business has removed the user, who can then only read their own records. */
export const useIsFormerMember = (): boolean => useMembership()?.status === 'removed';
export const useAccount = (): Account | null => useSession((session) => session.account);
