import { authRoutes } from '@hakobicho/domain/contract/auth';
import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthForm } from '../../features/auth/AuthForm';
import { requestCode } from '../../features/auth/requestCode';
import { t } from '../../i18n/messages/auth';
import { useAccount } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const form = useSchemaForm(authRoutes.requestCode.body, { email: useAccount()?.email });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestCode({ email });
    navigation.navigate('Code', { email });
  });
  return (
    <AuthForm
      title={t('signIn')}
      intro={t('signInIntro')}
      submitLabel={t('sendCode')}
      submission={submission}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        icon="mail-outline"
        keyboard="email"
        autoComplete="email"
        onSubmitEditing={submission.submitForm}
      />
    </AuthForm>
  );
}
