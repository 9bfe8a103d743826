import { findUnansweredQuestion, QUESTIONS } from '@hakobicho/domain/contract/tax/answers';
import { type TaxReturn, taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../components/Button';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { UpgradeCard } from '../../features/billing/UpgradeCard';
import { useFeatureGate } from '../../features/billing/useFeatureGate';
import { AnswerMenu, PreparationMenu } from '../../features/tax/ReturnMenus';
import { ReturnNotices } from '../../features/tax/ReturnNotices';
import { ReturnStatusCard } from '../../features/tax/ReturnStatusCard';
import { getYearParam, TaxYearPicker } from '../../features/tax/TaxYearPicker';
import { NotCoveredCard } from '../../features/tax/TextListCard';
import { t as tBooks } from '../../i18n/messages/books';
import { t } from '../../i18n/messages/tax';
import type { ScreenProps } from '../../types/navigation';

export function TaxScreen({ navigation, route }: ScreenProps<'Tax'>): ReactNode {
  const year = getYearParam(route.params);
  const query = useApiQuery(taxRoutes.get, { params: { year } });
  const { isAvailable } = useFeatureGate('tax_filing');
  const outputRows: MenuRow[] = [
    {
      icon: 'documents-outline',
      label: t('documents'),
      hint: t('documentsHint'),
      onPress: () => navigation.navigate('TaxDocuments', { year }),
    },
    {
      icon: 'book-outline',
      label: tBooks('title'),
      hint: tBooks('hint'),
      onPress: () => navigation.navigate('Books', { year }),
    },
  ];

  function renderMainAction({ answers }: TaxReturn): ReactNode {
    const question = findUnansweredQuestion(answers);
    if (!question)
      return <Button label={t('openPreview')} onPress={() => navigation.navigate('TaxPreview', { year })} />;
    return (
      <Button
        label={t(question === QUESTIONS[0] ? 'start' : 'resume')}
        onPress={() => navigation.navigate('TaxQuestion', { year, question })}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      isRefreshable
      footer={isAvailable && query.data && renderMainAction(query.data)}
    >
      <TaxYearPicker year={year} onChange={(selectedYear) => navigation.setParams({ year: selectedYear })} />
      <QueryView query={query}>
        {(taxReturn) => (
          <>
            <ReturnStatusCard taxReturn={taxReturn} />
            <ReturnNotices taxReturn={taxReturn} />
            {taxReturn.files.length > 0 && <MenuGroup rows={outputRows} />}
            {isAvailable && <AnswerMenu taxReturn={taxReturn} />}
            {isAvailable ? <PreparationMenu year={year} /> : <UpgradeCard feature="tax_filing" />}
            <NotCoveredCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
