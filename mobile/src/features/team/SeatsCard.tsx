import type { Seats } from '@hakobicho/domain/contract/team/drivers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/drivers';

export function SeatsCard({ seats }: { seats: Seats }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card className="gap-2">
      <Row className="justify-between">
        <Text variant="label">{t('seats')}</Text>
        <Text variant="title">{t('seatCount', seats)}</Text>
      </Row>
      <ProgressBar label={t('seats')} fraction={Math.min(1, seats.used / seats.limit)} />
      <Text variant="caption">{t('seatsHint')}</Text>
      {seats.used >= seats.limit && (
        <Notice
          tone="caution"
          message={t('seatsFull')}
          action={{ label: t('seePlans'), onPress: () => navigation.navigate('Plan') }}
        />
      )}
    </Card>
  );
}
