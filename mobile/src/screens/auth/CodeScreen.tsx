import { authRoutes, CODE_RULES } from '@hakobicho/domain/contract/auth';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { callApi } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import { useAction } from '../../api/mutations';
import { startSession } from '../../api/session';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthForm } from '../../features/auth/AuthForm';
import { CodeInput } from '../../features/auth/CodeInput';
import { CodeTimer } from '../../features/auth/CodeTimer';
import { requestCode } from '../../features/auth/requestCode';
import { t } from '../../i18n/messages/auth';
import { showToast } from '../../store/toast';
import type { ScreenProps } from '../../types/navigation';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const form = useSchemaForm(authRoutes.signIn.body, { email, code: '' });
  const { field } = useController({ control: form.control, name: 'code' });
  const [resendCount, setResendCount] = useState(0);

  const submission = useFormSubmit(form, async (body) => {
    const { token, user } = await callApi(authRoutes.signIn, { body }).catch((error: unknown) => {
      // A full input ignores further digits, including an autofilled code.
      if (hasErrorCode(error, 'code_invalid')) form.setValue('code', '');
      throw error;
    });
    await startSession(token, user);
  });
  const resend = useAction(async () => {
    await requestCode(route.params);
    form.reset();
    setResendCount(resendCount + 1);
    showToast(t('resent'));
  });

  function handleCodeChange(code: string): void {
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === CODE_RULES.digits) void submission.submitForm();
  }

  return (
    <AuthForm
      title={t('code')}
      intro={t('codeIntro', { email })}
      submitLabel={t('verify')}
      submission={submission}
    >
      <CodeInput code={field.value} onChange={handleCodeChange} />
      <CodeTimer key={resendCount} onResend={resend.mutate} isResending={resend.isPending} />
    </AuthForm>
  );
}
