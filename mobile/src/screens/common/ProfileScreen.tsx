import { authRoutes } from '@hakobicho/domain/contract/auth';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tAuth } from '../../i18n/messages/auth';
import { t } from '../../i18n/messages/settings';
import { useAccount } from '../../store/session';

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const form = useSchemaForm(authRoutes.updateProfile.body, { displayName: account?.displayName });
  return (
    <FormScreen
      title={t('profile')}
      form={form}
      onSubmit={(body) => mutateApi(authRoutes.updateProfile, { body })}
    >
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          label={tAuth('name')}
          hint={t('profileHint')}
          isRequired
        />
        <DetailRows rows={[{ label: tAuth('email'), value: account?.email }]} />
      </Card>
    </FormScreen>
  );
}
