import { receiptRoutes, type RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { Linking } from 'react-native';
import { callApi } from '../../api/client';
import { getErrorMessage } from '../../api/errors';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/receipts';
import { useIsOnline } from '../../services/connectivity';
import type { LocalFile } from '../../services/device';
import { UpgradeCard } from '../billing/UpgradeCard';
import { useFeatureGate } from '../billing/useFeatureGate';
import { CaptureGuide } from './CaptureGuide';
import { CameraDeniedError, pickPhoto } from './pickPhoto';

interface Props {
  onUploaded: (receipt: RecognizedReceipt) => void;
}

/** Takes or picks a photo and uploads it. `children` are shown above the guide. */
export function ReceiptCapture({ onUploaded, children }: PropsWithChildren<Props>): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isAvailable } = useFeatureGate('receipt_recognition');
  const upload = useMutation({
    mutationFn: (file: LocalFile) => callApi(receiptRoutes.recognize, { file }),
    onSuccess: (receipt) => onUploaded(receipt),
  });
  const picker = useMutation({
    mutationFn: pickPhoto,
    onMutate: upload.reset,
    onSuccess: (file) => file && upload.mutate(file),
  });

  const openManualEntry = (): void => navigation.dispatch(StackActions.replace('ExpenseForm'));
  const manualEntry = { label: t('enterManually'), variant: 'secondary', onPress: openManualEntry } as const;

  if (!isAvailable || !isOnline) {
    return (
      <Screen title={t('capture')} footer={<Button {...manualEntry} />}>
        {isAvailable ? (
          <EmptyState
            icon="cloud-offline-outline"
            tone="muted"
            title={tCommon('needsConnection')}
            hint={t('offlineHint')}
          />
        ) : (
          <UpgradeCard feature="receipt_recognition" />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={t('takePhoto')}
        icon="camera-outline"
        disabled={upload.isPending}
        onPress={() => picker.mutate('camera')}
      />
      <Row className="items-stretch gap-2">
        <Button
          label={t('choosePhoto')}
          variant="tinted"
          disabled={upload.isPending}
          onPress={() => picker.mutate('library')}
          className="flex-1"
        />
        <Button {...manualEntry} className="flex-1" />
      </Row>
    </>
  );
  return (
    <Screen title={t('capture')} footer={footer}>
      {picker.isIdle && children}
      {picker.error instanceof CameraDeniedError ? (
        <Notice
          tone="caution"
          message={t('cameraDenied')}
          action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
        />
      ) : (
        picker.error && <Notice tone="danger" message={getErrorMessage(picker.error)} />
      )}
      {upload.isError && (
        <Notice
          tone="danger"
          message={getErrorMessage(upload.error)}
          action={{ label: tCommon('retry'), onPress: () => upload.mutate(upload.variables) }}
        />
      )}
      <CaptureGuide uploadingUri={upload.isPending ? upload.variables.uri : undefined} />
    </Screen>
  );
}
