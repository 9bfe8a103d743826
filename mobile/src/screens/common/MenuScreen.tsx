import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { MenuGroup } from '../../components/MenuGroup';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { confirmSignOut } from '../../features/auth/signOut';
import { ScreenMenu } from '../../features/menu/ScreenMenu';
import { t as tAuth } from '../../i18n/messages/auth';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/settings';
import { useAccount, useMembership } from '../../store/session';

export function MenuScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const membership = useMembership();
  if (!account) return null;
  return (
    <Screen title={tCommon('tabMenu')}>
      <RecordCard
        leading={<Avatar name={account.displayName} />}
        title={account.displayName}
        subtitle={membership?.businessName ?? account.email}
        trailing={membership && <Badge tone="accent" label={tCommon(`role.${membership.role}`)} />}
        onPress={() => navigation.navigate('Profile')}
      />
      {membership?.role === 'driver' && <ScreenMenu group="costs" />}
      <ScreenMenu group="team" />
      <ScreenMenu group="business" />
      <ScreenMenu group="account" />
      <ScreenMenu group="support" />
      <MenuGroup
        rows={[{ icon: 'log-out-outline', tone: 'danger', label: tAuth('signOut'), onPress: confirmSignOut }]}
      />
      <Text variant="caption" className="text-center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
