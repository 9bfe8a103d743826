import type { BusinessContact } from '@hakobicho/domain/contract/jobs/board';
import { normalizeText } from '@hakobicho/domain/normalize';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/jobs';
import { showToast } from '../../store/toast';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('cannotOpenLink'), 'danger'));
}

/** How to reach the other party of a filled job. */
export function MatchCard({ contact }: { contact: BusinessContact }): ReactNode {
  const phoneNumber = normalizeText(contact.phone).replace(/[^\d+]/g, '');
  return (
    <Card>
      <Row>
        <IconTile name="checkmark-circle-outline" tone="success" />
        <Box className="flex-1">
          <Text variant="heading">{t('matched')}</Text>
          <Text variant="caption">{t('matchedHint')}</Text>
        </Box>
      </Row>
      <DetailRows
        rows={[
          { label: t('businessName'), value: contact.businessName },
          { label: t('personName'), value: contact.personName },
          { label: t('posterAddress'), value: contact.address },
          { label: t('phone'), value: contact.phone },
          { label: t('email'), value: contact.email },
        ]}
      />
      <Row className="items-stretch gap-2">
        {phoneNumber !== '' && (
          <Button
            label={t('call')}
            icon="call-outline"
            variant="tinted"
            onPress={() => openUrl(`tel:${phoneNumber}`)}
            className="flex-1"
          />
        )}
        <Button
          label={t('sendMail')}
          icon="mail-outline"
          variant="tinted"
          onPress={() => openUrl(`mailto:${contact.email}`)}
          className="flex-1"
        />
      </Row>
    </Card>
  );
}
