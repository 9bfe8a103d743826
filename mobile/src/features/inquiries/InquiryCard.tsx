import type { InquirySummary } from '@hakobicho/domain/contract/team/inquiries';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Box';
import { PressableCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { InquiryBadge } from './InquiryBadge';

/** `driverName` is omitted in a driver's own list. */
export function InquiryCard({
  inquiry,
  driverName,
}: {
  inquiry: InquirySummary;
  driverName?: string;
}): ReactNode {
  const navigation = useNavigation();
  const { id, subject, lastMessage } = inquiry;
  return (
    <PressableCard onPress={() => navigation.navigate('InquiryDetail', { id })} className="gap-1.5">
      <Row className="items-start">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {subject}
        </Text>
        <InquiryBadge inquiry={inquiry} />
      </Row>
      <Text numberOfLines={2} className="text-sm">
        {lastMessage.body}
      </Text>
      <Text className="text-xs text-muted">
        {[driverName, formatInstant(lastMessage.sentAt)].filter(Boolean).join('・')}
      </Text>
    </PressableCard>
  );
}
