import { accountRoutes } from '@hakobicho/domain/contract/account';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { callApi } from '../../api/client';
import { endSession } from '../../api/session';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { countUnsentRecords, offlineQueue } from '../../features/queue/queue';
import { t } from '../../i18n/messages/account';
import { useAccount, useMembership } from '../../store/session';
import { showToast } from '../../store/toast';
import type { ScreenProps } from '../../types/navigation';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const account = useAccount();
  const hasPaidPlan = account?.memberships.some(({ role, plan }) => role === 'admin' && plan !== 'free');
  const isAdmin = useMembership()?.role === 'admin';
  const planAction = { label: t('openPlan'), onPress: () => navigation.navigate('Plan') };
  const recordCount = useStore(offlineQueue.store, countUnsentRecords);
  const form = useSchemaForm(accountRoutes.deleteAccount.body, {});
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    await callApi(accountRoutes.deleteAccount, { body });
    await offlineQueue.discardUserItems().finally(endSession);
    showToast(t('deleted'));
  });
  return (
    <Screen
      title={t('deleteTitle')}
      footer={<Button label={t('delete')} variant="danger" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Notice tone="caution" message={t('deleteWarning')} />
      {hasPaidPlan && (
        <Notice tone="caution" message={t('subscriptionWarning')} action={isAdmin ? planAction : undefined} />
      )}
      {recordCount > 0 && <Notice tone="caution" message={t('unsentWarning', { recordCount })} />}
      <Card className="gap-1">
        <Text variant="strong">{t('deletedHeading')}</Text>
        <Text variant="caption">{t('deletedItems')}</Text>
        <Text variant="strong" className="mt-2">
          {t('retainedHeading')}
        </Text>
        <Text variant="caption">{t('retainedItems')}</Text>
      </Card>
      <TextField
        control={form.control}
        name="email"
        label={t('confirmEmail')}
        hint={account?.email}
        keyboard="email"
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </Screen>
  );
}
