import { getToday } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/home';
import { t as tMemberships } from '../../i18n/messages/memberships';
import { useAccount, useMembership } from '../../store/session';

export function Greeting(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const businessName = useMembership()?.businessName ?? '';
  return (
    <Box className="-mb-2">
      <Text variant="title">{t('greeting', { name: account?.displayName ?? '' })}</Text>
      <Row className="gap-2">
        <Text variant="caption">{formatShortDay(getToday())}</Text>
        <Touchable
          aria-label={`${businessName} ${tMemberships('switchTitle')}`}
          onPress={() => navigation.navigate('Businesses')}
          className="shrink"
        >
          <Row className="gap-1 rounded-full bg-accent-wash py-1 pl-3 pr-2">
            <Text variant="label" numberOfLines={1} className="shrink text-accent">
              {businessName}
            </Text>
            <Icon name="chevron-down" size={14} color="accent" />
          </Row>
        </Touchable>
      </Row>
    </Box>
  );
}
