import {
  type ImportLayout,
  importRoutes,
  MAX_IMPORT_BYTES,
} from '@hakobicho/domain/contract/imports/imports';
import type { ImportKind } from '@hakobicho/domain/imports/fields';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { ApiError, getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/imports';
import { useIsOnline } from '../../services/connectivity';
import type { LocalFile } from '../../services/device';
import { getImportTitle, KIND_ICONS } from './kinds';
import { StepIndicator } from './StepIndicator';
import { TemplateCard } from './TemplateCard';

export interface InspectedFile {
  kind: ImportKind;
  file: LocalFile;
  layout: ImportLayout;
}

async function pickAndInspectFile(kind: ImportKind): Promise<InspectedFile | undefined> {
  // There is no type filter, because Android providers give CSV files many different MIME types.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > MAX_IMPORT_BYTES) throw new ApiError('import_too_large');
  const file = { uri: asset.uri, name: asset.name, type: 'application/octet-stream' };
  return { kind, file, layout: await callApi(importRoutes.inspect, { file, query: { kind } }) };
}

interface Props {
  kind: ImportKind;
  onInspected: (source: InspectedFile) => void;
}

export function FileStep({ kind, onInspected }: Props): ReactNode {
  const isOnline = useIsOnline();
  const picker = useMutation({
    mutationFn: pickAndInspectFile,
    onSuccess: (source) => source && onInspected(source),
  });
  const footer = (
    <>
      {picker.isError && <Notice tone="danger" message={getErrorMessage(picker.error)} />}
      <Button
        label={t('pickFile')}
        icon="folder-open-outline"
        disabled={!isOnline}
        isLoading={picker.isPending}
        onPress={() => picker.mutate(kind)}
      />
    </>
  );
  return (
    <Screen title={getImportTitle(kind)} footer={footer}>
      <StepIndicator currentStep="file" />
      {isOnline ? (
        <EmptyState icon={KIND_ICONS[kind]} title={t('pickTitle')} hint={t('pickHint')} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="muted"
          title={tCommon('needsConnection')}
          hint={t('offlineHint')}
        />
      )}
      {kind === 'drivers' && <Notice tone="info" message={t('invitesDrivers')} />}
      {kind === 'incomes' && <Notice tone="info" message={t('excludeInvoices')} />}
      <TemplateCard kind={kind} />
    </Screen>
  );
}
