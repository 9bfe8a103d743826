import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FormBoxes } from '../../features/tax/preview/FormBoxes';
import { t } from '../../i18n/messages/tax';
import type { ScreenProps } from '../../types/navigation';

export function TaxFormScreen({ navigation, route }: ScreenProps<'TaxForm'>): ReactNode {
  const { year, kind } = route.params;
  const query = useApiQuery(taxRoutes.preview, { params: { year } });
  return (
    <Screen title={t('formPreviews')} isRefreshable>
      <QueryView query={query}>
        {({ forms }) => {
          const selectedForm = forms.find((form) => form.kind === kind);
          const options = forms.map((form) => ({ value: form.kind, label: form.title }));
          return (
            <>
              <Chips
                options={options}
                value={kind}
                onChange={(selectedKind) => navigation.setParams({ kind: selectedKind })}
              />
              <Text variant="caption">{t('formHint')}</Text>
              {selectedForm ? (
                <FormBoxes sections={selectedForm.sections} />
              ) : (
                <EmptyState
                  icon="document-outline"
                  title={t('formNotNeeded')}
                  hint={t('formNotNeededHint')}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
