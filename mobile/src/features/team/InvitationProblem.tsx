import { INVITATION_VALID_DAYS } from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { tError } from '../../i18n/errors';
import { t } from '../../i18n/messages/memberships';
import { useAccount } from '../../store/session';
import { confirmSignOut } from '../auth/signOut';

const PROBLEMS = [
  { code: 'invitation_expired', icon: 'time-outline', tone: 'danger' },
  { code: 'invitation_used', icon: 'checkmark-done-outline', tone: 'info' },
  { code: 'invitation_revoked', icon: 'close-circle-outline', tone: 'danger' },
  { code: 'invitation_wrong_address', icon: 'at-outline', tone: 'caution' },
  { code: 'not_found', icon: 'help-circle-outline', tone: 'muted' },
] as const;

type Problem = (typeof PROBLEMS)[number];

/** Undefined unless `error` means that the invitation cannot be accepted. */
export const findInvitationProblem = (error: unknown): Problem | undefined =>
  PROBLEMS.find(({ code }) => hasErrorCode(error, code));

export function InvitationProblem({ problem: { code, icon, tone } }: { problem: Problem }): ReactNode {
  const email = useAccount()?.email ?? '';
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={code === 'not_found' ? t('invitationMissing') : tError(code)}
      hint={t(`hint.${code}`, { email, days: INVITATION_VALID_DAYS })}
      action={
        code === 'invitation_wrong_address'
          ? { label: t('changeAccount'), onPress: confirmSignOut }
          : undefined
      }
    />
  );
}
