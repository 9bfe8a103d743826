import type { Membership } from '@hakobicho/domain/contract/auth';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { IconTile } from '../../components/Icon';
import { MenuGroup } from '../../components/MenuGroup';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ReceivedInvitations } from '../../features/team/ReceivedInvitations';
import { useOpenBusiness } from '../../features/team/useOpenBusiness';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/memberships';
import { useAccount, useMembership } from '../../store/session';
import { showToast } from '../../store/toast';
import type { ScreenProps } from '../../types/navigation';

function MembershipCard({ membership }: { membership: Membership }): ReactNode {
  const { businessId, businessName, role, status } = membership;
  const isSelected = useMembership()?.businessId === businessId;
  const isRemoved = status === 'removed';
  const openBusiness = useOpenBusiness();

  function selectBusiness(): void {
    openBusiness(businessId);
    if (!isSelected) showToast(t('switched', { businessName }));
  }

  return (
    <RecordCard
      leading={
        <IconTile
          name={role === 'admin' ? 'business-outline' : 'car-outline'}
          tone={isRemoved ? 'muted' : 'accent'}
        />
      }
      title={businessName}
      subtitle={isRemoved ? t('formerMember') : tCommon(`role.${role}`)}
      trailing={
        isSelected && (
          <Box>
            <Badge tone="accent" icon="checkmark" label={t('selected')} />
          </Box>
        )
      }
      onPress={selectBusiness}
    />
  );
}

export function BusinessesScreen({ navigation }: ScreenProps<'Businesses'>): ReactNode {
  const memberships = useAccount()?.memberships ?? [];
  return (
    <Screen title={t('switchTitle')} isRefreshable>
      <Text variant="caption" className="px-1">
        {t('switchHint')}
      </Text>
      {memberships.map((membership) => (
        <MembershipCard key={membership.businessId} membership={membership} />
      ))}
      <MenuGroup
        rows={[
          {
            icon: 'add',
            label: t('addBusiness'),
            hint: t('addBusinessHint'),
            onPress: () => navigation.navigate('BusinessSetup', undefined, { pop: true }),
          },
        ]}
      />
      <ReceivedInvitations />
    </Screen>
  );
}
