import { clientRoutes } from '@hakobicho/domain/contract/clients';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/Icon';
import { RecordCard } from '../../components/RecordCard';
import { ArchivableList } from '../../features/business/ArchivableList';
import { formatTerms } from '../../features/clients/options';
import { ImportButton } from '../../features/imports/ImportButton';
import { t } from '../../i18n/messages/clients';
import type { ScreenProps } from '../../types/navigation';

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>): ReactNode {
  return (
    <ArchivableList
      route={clientRoutes.list}
      title={t('title')}
      searchPlaceholder={t('searchPlaceholder')}
      add={{ label: t('add'), onPress: () => navigation.navigate('ClientForm') }}
      empty={{ icon: 'business-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      footer={<ImportButton kind="clients" />}
      renderItem={(client) => (
        <RecordCard
          leading={<IconTile name="business-outline" />}
          title={client.name}
          subtitle={formatTerms(client)}
          onPress={() => navigation.navigate('ClientForm', { id: client.id })}
        />
      )}
    />
  );
}
