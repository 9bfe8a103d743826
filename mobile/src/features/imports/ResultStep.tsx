import type { ImportReport } from '@hakobicho/domain/contract/imports/imports';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n/messages/imports';
import { FailedRowList } from './FailedRowList';
import type { InspectedFile } from './FileStep';
import { getImportTitle, LIST_SCREENS } from './kinds';
import { ReportCounts } from './ReportCounts';

interface Props {
  source: InspectedFile;
  report: ImportReport;
  onChooseSheet: () => void;
  onRestart: () => void;
}

export function ResultStep({ source: { kind, layout }, report, onChooseSheet, onRestart }: Props): ReactNode {
  const navigation = useNavigation();
  const { failedRows, unsentMailCount } = report;
  const footer = (
    <>
      <Button
        label={t('openList')}
        onPress={() => navigation.dispatch(StackActions.popTo(LIST_SCREENS[kind]))}
      />
      <Button label={t('importAnother')} variant="text" onPress={onRestart} />
    </>
  );
  return (
    <Screen title={getImportTitle(kind)} isScrollable={false} footer={footer}>
      <FailedRowList kind={kind} title={t('skipped')} rows={failedRows}>
        <Notice tone="success" message={t(failedRows.length > 0 ? 'doneWithErrors' : 'done')} />
        {layout.sheetNames.length > 1 && (
          <Notice
            tone="info"
            message={t('importedSheet', { sheetName: layout.sheetNames[layout.sheetIndex] ?? '' })}
            action={{ label: t('chooseSheet'), onPress: onChooseSheet }}
          />
        )}
        {unsentMailCount > 0 && (
          <Notice tone="caution" message={t('unsentMails', { itemCount: unsentMailCount })} />
        )}
        <ReportCounts validLabel={t('importedRows')} report={report} />
      </FailedRowList>
    </Screen>
  );
}
