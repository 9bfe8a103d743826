import { statementRoutes } from '@hakobicho/domain/contract/monthEnd/statements';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t } from '../../i18n/messages/statements';
import type { ScreenProps } from '../../types/navigation';

export function StatementQuestionScreen({ route }: ScreenProps<'StatementQuestion'>): ReactNode {
  const form = useSchemaForm(statementRoutes.question.body, { message: '' });
  return (
    <FormScreen
      title={t('questionTitle')}
      form={form}
      submitLabel={tInvoices('send')}
      successMessage={t('questionSent')}
      onSubmit={(body) => mutateApi(statementRoutes.question, { params: { id: route.params.id }, body })}
    >
      <Card>
        <TextField
          control={form.control}
          name="message"
          label={t('questionMessage')}
          hint={t('questionHint')}
          multiline
          isRequired
        />
      </Card>
    </FormScreen>
  );
}
