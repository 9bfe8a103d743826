import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { MenuGroup } from '../../components/MenuGroup';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { MethodComparison } from '../../features/tax/preview/MethodComparison';
import { DefaultList, WarningList } from '../../features/tax/preview/ReviewLists';
import { IncomeTaxBreakdown, OtherIncomeNotice, TaxTotals } from '../../features/tax/preview/TaxSummary';
import { NotCoveredCard } from '../../features/tax/TextListCard';
import { t } from '../../i18n/messages/tax';
import type { ScreenProps } from '../../types/navigation';

export function TaxPreviewScreen({ navigation, route }: ScreenProps<'TaxPreview'>): ReactNode {
  const { year } = route.params;
  const title = t('preview', { year });
  const query = useApiQuery(taxRoutes.preview, { params: { year } });
  const generation = useAction(async () => {
    await mutateApi(taxRoutes.generate, { params: { year } });
    navigation.popTo('TaxDocuments', { year });
  });
  const footer = (
    <Button label={t('generate')} isLoading={generation.isPending} onPress={generation.mutate} />
  );
  return (
    <QueryScreen title={title} query={query}>
      {(preview) => (
        <Screen title={title} isRefreshable footer={footer}>
          <TaxTotals preview={preview} />
          <OtherIncomeNotice year={year} preview={preview} />
          <WarningList year={year} preview={preview} />
          <DefaultList year={year} preview={preview} />
          <IncomeTaxBreakdown preview={preview} />
          <MethodComparison preview={preview} />
          <Section title={t('formPreviews')}>
            <MenuGroup
              rows={preview.forms.map(({ kind, title: label }) => ({
                icon: 'document-text-outline',
                label,
                onPress: () => navigation.navigate('TaxForm', { year, kind }),
              }))}
            />
          </Section>
          <NotCoveredCard />
        </Screen>
      )}
    </QueryScreen>
  );
}
