import {
  type Inquiry,
  inquiryInput,
  type InquiryInput,
  inquiryRoutes,
} from '@hakobicho/domain/contract/team/inquiries';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/inquiries';
import { useMembership } from '../../store/session';
import { showToast } from '../../store/toast';
import type { ScreenProps } from '../../types/navigation';

export function InquiryFormScreen({ navigation }: ScreenProps<'InquiryForm'>): ReactNode {
  const form = useSchemaForm(inquiryInput, { subject: '', body: '' });
  const [id] = useState(randomUUID);
  const businessName = useMembership()?.businessName ?? '';

  async function sendInquiry({ subject, body }: InquiryInput): Promise<Inquiry> {
    const inquiry = await mutateApi(inquiryRoutes.create, { body: { id, subject, body } });
    // An earlier attempt may have committed, in which case this create ignored the text edited since.
    const isStored = body === '' || inquiry.messages.some((message) => message.body === body);
    return isStored ? inquiry : mutateApi(inquiryRoutes.addMessage, { params: { id }, body: { body } });
  }

  function openThread(): void {
    showToast(t('sent'));
    navigation.replace('InquiryDetail', { id });
  }

  return (
    <FormScreen
      title={t('add')}
      form={form}
      submitLabel={t('send')}
      onSubmit={sendInquiry}
      onSuccess={openThread}
    >
      <Notice tone="info" message={t('recipient', { businessName })} />
      <Card>
        <TextField control={form.control} name="subject" label={t('subject')} isRequired />
        <TextField
          control={form.control}
          name="body"
          label={t('body')}
          multiline
          style={{ minHeight: 160 }}
        />
      </Card>
    </FormScreen>
  );
}
