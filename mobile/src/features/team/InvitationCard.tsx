import { type Invitation, invitationRoutes } from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/drivers';
import { showToast } from '../../store/toast';

function getInvitationBadge({ status, mailedAt }: Invitation): BadgeProps {
  if (status === 'expired') return { tone: 'muted', label: t('expired') };
  return mailedAt ? { tone: 'caution', label: t('pending') } : { tone: 'danger', label: t('unsent') };
}

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { id, email, name, expiresAt } = invitation;
  const resend = useAction(async () => {
    await mutateApi(invitationRoutes.resend, { params: { id } });
    showToast(t('resent'));
  });
  const revocation = useConfirmedAction(
    { title: t('revokeTitle'), message: t('revokeMessage', { email }), confirmLabel: t('revoke') },
    async () => {
      await mutateApi(invitationRoutes.revoke, { params: { id } });
      showToast(t('revoked'));
    },
  );

  return (
    <Card role="group" aria-label={email}>
      <Box>
        <Row className="items-start">
          <Text variant="strong" className="flex-1">
            {name || email}
          </Text>
          <Badge {...getInvitationBadge(invitation)} />
        </Row>
        {name !== '' && <Text variant="caption">{email}</Text>}
        <Text variant="caption">{t('expiry', { expiresAt: formatInstant(expiresAt) })}</Text>
      </Box>
      <Row>
        <Button label={t('revoke')} variant="secondary" {...revocation} className="flex-1" />
        <Button
          label={t('resend')}
          variant="tinted"
          isLoading={resend.isPending}
          onPress={resend.mutate}
          className="flex-1"
        />
      </Row>
    </Card>
  );
}
