import { type InvoiceNumbering, invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { getToday, getYear } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormLoader } from '../../components/form/RecordLoader';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/invoices';

function NumberingForm({ year, nextNumber }: InvoiceNumbering): ReactNode {
  const form = useSchemaForm(invoiceRoutes.setNumbering.body, { year, nextNumber });
  return (
    <FormScreen
      title={t('numbering')}
      form={form}
      onSubmit={(body) => mutateApi(invoiceRoutes.setNumbering, { body })}
    >
      <Card>
        <TextField
          control={form.control}
          name="nextNumber"
          label={t('nextNumber', { year })}
          hint={t('nextNumberHint', { year })}
          keyboard="integer"
          isRequired
        />
      </Card>
    </FormScreen>
  );
}

export function InvoiceNumberingScreen(): ReactNode {
  const query = useApiQuery(invoiceRoutes.numbering, { query: { year: getYear(getToday()) } });
  return (
    <FormLoader title={t('numbering')} query={query}>
      {(numbering) => <NumberingForm {...numbering} />}
    </FormLoader>
  );
}
