import { signatureInput, type SignatureInput } from '@hakobicho/domain/contract/contracts/contracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/contracts';
import { useAccount } from '../../store/session';
import { SignaturePad } from './SignaturePad';

interface Props {
  contractTitle: string;
  /** Says what submitting does. */
  note: string;
  submitLabel: string;
  successMessage: string;
  onSubmit: (input: SignatureInput) => Promise<unknown>;
}

export function SignatureForm({ contractTitle, note, ...formProps }: Props): ReactNode {
  const navigation = useNavigation();
  const form = useSchemaForm(signatureInput, { signatureImage: '', signerName: useAccount()?.displayName });
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control: form.control, name: 'signatureImage' });

  // From iOS 26 the back swipe starts anywhere on the screen, so a rightward stroke would trigger it.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <FormScreen
      title={t('signTitle')}
      form={form}
      summary={<Text variant="caption">{t('consent')}</Text>}
      {...formProps}
    >
      <Card className="gap-1">
        <Text variant="heading">{contractTitle}</Text>
        <Text variant="caption">{note}</Text>
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="signerName"
          label={t('signerName')}
          autoComplete="name"
          isRequired
        />
        <Field label={t('signTitle')} fieldRef={ref} problem={fieldState.error?.message} isRequired>
          <SignaturePad onChange={field.onChange} />
        </Field>
      </Card>
    </FormScreen>
  );
}
