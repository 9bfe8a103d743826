import {
  INVITATION_VALID_DAYS,
  invitationInput,
  invitationRoutes,
} from '@hakobicho/domain/contract/team/invitations';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { mutateApi } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/drivers';
import { showToast } from '../../store/toast';
import { ImportButton } from '../imports/ImportButton';

export function InviteForm(): ReactNode {
  const form = useSchemaForm(invitationInput, { email: '' });
  const { isDirty, errors } = form.formState;
  useDiscardGuard(isDirty);

  // A retry needs no id: the API refuses a second pending invitation for the same address.
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    const { mailedAt } = await mutateApi(invitationRoutes.create, { body });
    form.reset();
    Keyboard.dismiss();
    if (mailedAt) showToast(t('invited'));
    else showToast(t('mailFailed'), 'danger');
  });

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('inviteTitle')}
      </Text>
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('inviteHint', { days: INVITATION_VALID_DAYS })}
        icon="mail-outline"
        keyboard="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage !== undefined && !errors.email && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('invite')} icon="paper-plane-outline" isLoading={isSubmitting} onPress={submitForm} />
      <ImportButton kind="drivers" />
    </Card>
  );
}
