import { businessInput, type BusinessInput, businessRoutes } from '@hakobicho/domain/contract/businesses';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { callApi } from '../../api/client';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { refreshAccount } from '../../features/auth/SessionMonitor';
import { BusinessFields } from '../../features/business/BusinessFields';
import { ReceivedInvitations } from '../../features/team/ReceivedInvitations';
import { t } from '../../i18n/messages/business';
import { tCommon } from '../../i18n/messages/common';
import { useSession } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function BusinessSetupScreen({ navigation }: ScreenProps<'BusinessSetup'>): ReactNode {
  const form = useSchemaForm(businessInput, {});
  const [id] = useState(randomUUID);

  async function createBusiness(values: BusinessInput): Promise<void> {
    await callApi(businessRoutes.create, { body: { ...values, id } });
    await refreshAccount();
  }

  return (
    <FormScreen
      title={t('setup')}
      headerLeft={
        <IconButton
          icon="person-circle-outline"
          label={tCommon('tabMenu')}
          onPress={() => navigation.navigate('AccountMenu')}
        />
      }
      form={form}
      submitLabel={t('start')}
      onSubmit={createBusiness}
      onSuccess={() => useSession.setState({ selectedBusinessId: id })}
    >
      <ReceivedInvitations />
      <Notice tone="info" message={t('setupIntro')} />
      <BusinessFields control={form.control} />
    </FormScreen>
  );
}
