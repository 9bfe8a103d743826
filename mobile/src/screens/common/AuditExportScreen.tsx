import {
  AUDIT_TYPES,
  auditRequest,
  type AuditRequest,
  isDutyRecordType,
} from '@hakobicho/domain/contract/safety/auditExports';
import { getMonth, getMonthPeriod, getToday } from '@hakobicho/domain/dates';
import { formatNumber } from '@hakobicho/domain/money';
import { addYears } from '@hakobicho/domain/safety/years';
import { hashKey, useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { FileActions } from '../../components/FileActions';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { AuditRequestFields } from '../../features/auditExport/AuditRequestFields';
import { fetchAuditFile } from '../../features/auditExport/fetchAuditFile';
import { useHeldRecordPrinter } from '../../features/auditExport/useHeldRecordPrinter';
import { QueueBanner } from '../../features/queue/QueueStatus';
import { t } from '../../i18n/messages/auditExport';
import { t as tSafety } from '../../i18n/messages/safety';
import { useIsOnline } from '../../services/connectivity';
import { useSession } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

/** The rarer records default to the three years for which they must be kept. */
function getDefaultRequest(linkedType: string | undefined): AuditRequest {
  const today = getToday();
  const type = AUDIT_TYPES.find((name) => name === linkedType) ?? 'roll_call';
  const period = isDutyRecordType(type)
    ? getMonthPeriod(getMonth(today))
    : { from: addYears(today, -3), to: today };
  return { type, ...period, format: 'pdf', driverUserId: null };
}

export function AuditExportScreen({ route }: ScreenProps<'AuditExport'>): ReactNode {
  const form = useSchemaForm(auditRequest, getDefaultRequest(route.params?.type));
  const values = useWatch({ control: form.control });
  const isWorkingOffline = useSession((session) => session.isWorkingOffline);
  const isOffline = !useIsOnline() || isWorkingOffline;
  const isPrintable = isDutyRecordType(values.type);
  const [progress, setProgress] = useState(0);
  const exporting = useMutation({
    mutationFn: (request: AuditRequest) => fetchAuditFile(request, setProgress),
    onMutate: () => setProgress(0),
    gcTime: 0,
  });
  const printing = useAction(useHeldRecordPrinter());
  const startExport = form.handleSubmit((request) => exporting.mutate(request));
  const printHeldRecords = form.handleSubmit((request) => printing.mutate(request));

  function renderFooter(): ReactNode {
    const result = hashKey([exporting.variables]) === hashKey([values]) ? exporting.data : undefined;
    if (result) {
      return (
        <>
          <Notice tone="success" message={t('ready', { recordCount: formatNumber(result.recordCount) })} />
          <FileActions fetchFile={async () => result.file} isPrintable={values.format === 'pdf'} />
        </>
      );
    }
    if (isOffline && !exporting.isPending) {
      return (
        <>
          <Notice tone="info" message={t(isPrintable ? 'offlineHint' : 'needsConnection')} />
          {isPrintable && (
            <Button
              label={t('printHeld')}
              icon="print-outline"
              isLoading={printing.isPending}
              onPress={printHeldRecords}
            />
          )}
        </>
      );
    }
    return (
      <>
        {exporting.isError && (
          <Notice
            tone="danger"
            message={getErrorMessage(exporting.error)}
            action={isPrintable ? { label: t('printHeld'), onPress: printHeldRecords } : undefined}
          />
        )}
        {exporting.isPending && (
          <Text variant="caption">{t('progress', { percent: Math.round(100 * progress) })}</Text>
        )}
        {exporting.isPending && <ProgressBar label={t('create')} fraction={progress} />}
        <Button label={t('create')} isLoading={exporting.isPending} onPress={startExport} />
      </>
    );
  }

  return (
    <Screen title={tSafety('export')} footer={renderFooter()}>
      {!isOffline && <QueueBanner />}
      <AuditRequestFields form={form} hasFormat={!isOffline} />
      {!isOffline && <Text className="px-1 text-xs text-muted">{t('trailHint')}</Text>}
    </Screen>
  );
}
