import { type Member, memberRoutes } from '@hakobicho/domain/contract/members';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries';

/** Includes removed members, so that their records keep a name. Available offline. */
export const useMembers = (): UseQueryResult<Member[]> =>
  useApiQuery(memberRoutes.list, {}, { isPersisted: true });

/** Returns a lookup from user id to display name. The name is empty until the members have loaded. */
export function useMemberNames(): (userId: string) => string {
  const members = useMembers().data ?? [];
  return (userId) => members.find((member) => member.userId === userId)?.displayName ?? '';
}

/** Picker options for the active members, plus `selectedUserId` if that member has been removed. */
export function useMemberOptions(selectedUserId?: string | null): { value: string; label: string }[] {
  return (useMembers().data ?? [])
    .filter(({ userId, status }) => status === 'active' || userId === selectedUserId)
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));
}
