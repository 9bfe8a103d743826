import type { Option } from '../../components/Chips';
import { t } from '../../i18n/messages/safety';
import { useMembership } from '../../store/session';
import { useMembers } from '../team/useMembers';

/** Includes removed drivers. Empty when the user can see only one driver's records. */
export function useDriverFilterOptions(): Option<string | null>[] {
  const members = useMembers().data ?? [];
  const isAdmin = useMembership()?.role === 'admin';
  if (!isAdmin || members.length < 2) return [];
  return [
    { value: null, label: t('everyone') },
    ...members.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
  ];
}
