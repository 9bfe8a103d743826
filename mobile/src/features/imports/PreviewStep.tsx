import {
  type ImportQuery,
  type ImportReport,
  importRoutes,
} from '@hakobicho/domain/contract/imports/imports';
import { formatMapping, isMoneyKind } from '@hakobicho/domain/imports/fields';
import { formatNumber } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { mutateApi, useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n/messages/imports';
import { FailedRowList } from './FailedRowList';
import type { InspectedFile } from './FileStep';
import { getImportTitle } from './kinds';
import { ReportCounts } from './ReportCounts';
import { SampleRows } from './SampleRows';
import { StepIndicator } from './StepIndicator';

export interface Preview {
  source: InspectedFile;
  query: ImportQuery;
  report: ImportReport;
}

export async function fetchPreview(source: InspectedFile, keepsRepeats: boolean): Promise<Preview> {
  const { sheetIndex, headerRow, mapping } = source.layout;
  const query = { kind: source.kind, sheetIndex, headerRow, mapping: formatMapping(mapping), keepsRepeats };
  return { source, query, report: await callApi(importRoutes.preview, { file: source.file, query }) };
}

interface Props {
  preview: Preview;
  onPreviewed: (preview: Preview) => void;
  onImported: (report: ImportReport) => void;
}

export function PreviewStep({
  preview: { source, query, report },
  onPreviewed,
  onImported,
}: Props): ReactNode {
  const { kind, file } = source;
  const refresh = useAction(async (keepsRepeats: boolean) =>
    onPreviewed(await fetchPreview(source, keepsRepeats)),
  );
  const commit = useAction(async () => onImported(await mutateApi(importRoutes.commit, { file, query })));
  const hasRepeats = report.failedRows.some(({ problems }) =>
    problems[0]?.problem.startsWith('import_repeated'),
  );
  const footer = (
    <Button
      label={t(kind === 'drivers' ? 'invite' : 'commit', { itemCount: formatNumber(report.validCount) })}
      disabled={report.validCount === 0}
      isLoading={commit.isPending || refresh.isPending}
      onPress={commit.mutate}
    />
  );
  return (
    <Screen title={getImportTitle(kind)} isScrollable={false} footer={footer}>
      <FailedRowList kind={kind} title={t('willSkip')} rows={report.failedRows}>
        <StepIndicator currentStep="review" />
        <ReportCounts validLabel={t('validRows')} report={report} />
        {isMoneyKind(kind) && (hasRepeats || query.keepsRepeats) && (
          <Card className="py-2">
            <Checkbox
              label={t('keepRepeats')}
              hint={t('keepRepeatsHint')}
              isChecked={query.keepsRepeats}
              onChange={refresh.mutate}
            />
          </Card>
        )}
        {report.validCount === 0 ? (
          <Notice tone="caution" message={t('nothingToImport')} />
        ) : (
          <Section title={t('samples')}>
            <SampleRows kind={kind} rows={report.sampleRows} />
          </Section>
        )}
      </FailedRowList>
    </Screen>
  );
}
