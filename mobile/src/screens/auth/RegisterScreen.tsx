import { authRoutes } from '@hakobicho/domain/contract/auth';
import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { LegalLinks } from '../../features/account/LegalLinks';
import { AuthForm } from '../../features/auth/AuthForm';
import { requestCode } from '../../features/auth/requestCode';
import { t } from '../../i18n/messages/auth';
import type { ScreenProps } from '../../types/navigation';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactNode {
  const form = useSchemaForm(authRoutes.register.body, {});
  const submission = useFormSubmit(form, async ({ email, displayName }) => {
    await requestCode({ email, displayName });
    navigation.navigate('Code', { email, displayName });
  });
  return (
    <AuthForm
      title={t('register')}
      intro={t('registerIntro')}
      submitLabel={t('sendCode')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('name')}
        icon="person-outline"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        icon="mail-outline"
        keyboard="email"
        autoComplete="email"
      />
      <Text variant="caption">{t('consent')}</Text>
      <LegalLinks />
    </AuthForm>
  );
}
