import type { InvitationPreview } from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { t as tDrivers } from '../../i18n/messages/drivers';
import { t } from '../../i18n/messages/memberships';

const BENEFITS = [
  { labelKey: 'benefitSafety', icon: 'shield-checkmark-outline', tone: 'success' },
  { labelKey: 'benefitShifts', icon: 'calendar-outline', tone: 'accent' },
  { labelKey: 'benefitPay', icon: 'wallet-outline', tone: 'info' },
] as const;

export function InvitationOffer({ invitation }: { invitation: InvitationPreview }): ReactNode {
  return (
    <>
      <Card className="items-center rounded-3xl py-7">
        <IconTile name="mail-open-outline" size={88} />
        <Box className="gap-1">
          <Text variant="display" role="heading" className="text-center">
            {invitation.businessName}
          </Text>
          <Text className="text-center">{t('invitedAsDriver')}</Text>
          <Text variant="caption" className="text-center">
            {tDrivers('expiry', { expiresAt: formatInstant(invitation.expiresAt) })}
          </Text>
        </Box>
      </Card>
      <Card>
        {BENEFITS.map(({ labelKey, icon, tone }) => (
          <Row key={labelKey}>
            <IconTile name={icon} tone={tone} size={36} />
            <Text className="flex-1">{t(labelKey)}</Text>
          </Row>
        ))}
      </Card>
      <Text variant="caption" className="px-1">
        {t('sharingNote')}
      </Text>
    </>
  );
}
