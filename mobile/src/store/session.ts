import type { Account, Membership } from '@hakobicho/domain/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  /** In memory only. `TokenStorage` holds the persistent copy. */
  token: string | null;
  account: Account | null;
  selectedBusinessId: string | null;
  /** While set, Welcome is shown above the signed-in screens, which stay mounted. */
  interruption: { reason: 'unauthorized' | 'unreachable' } | null;
  /** The user chose to continue without the API. Cleared by the next successful request. */
  isWorkingOffline: boolean;
}

export const SIGNED_OUT: Session = {
  token: null,
  account: null,
  selectedBusinessId: null,
  interruption: null,
  isWorkingOffline: false,
};

export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ account, selectedBusinessId }) => ({ account, selectedBusinessId }),
    skipHydration: true,
  }),
);

/** The selected membership, or else the first active one. */
export function selectMembership({ account, selectedBusinessId }: Session): Membership | undefined {
  const memberships = account?.memberships ?? [];
  const selected = memberships.find(({ businessId }) => businessId === selectedBusinessId);
  return selected ?? memberships.find(({ status }) => status === 'active');
}

export const useMembership = (): Membership | undefined => useSession(selectMembership);
export const useAccount = (): Account | null => useSession((session) => session.account);
