import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { DocumentList } from '../../features/tax/DocumentList';
import { t } from '../../i18n/messages/tax';
import type { ScreenProps } from '../../types/navigation';

export function TaxDocumentsScreen({ navigation, route }: ScreenProps<'TaxDocuments'>): ReactNode {
  const { year } = route.params;
  const query = useApiQuery(taxRoutes.get, { params: { year } });
  const action = { label: t('start'), onPress: () => navigation.popTo('Tax', { year }) };
  return (
    <Screen title={t('documents')} isRefreshable>
      <QueryView query={query}>
        {(taxReturn) => {
          if (taxReturn.files.length > 0)
            return <DocumentList key={taxReturn.files.length} taxReturn={taxReturn} />;
          // Right after generation, the cached return has no files yet.
          if (query.isFetching) return <Skeleton />;
          return (
            <EmptyState
              icon="documents-outline"
              title={t('noDocuments')}
              hint={t('noDocumentsHint')}
              action={action}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
