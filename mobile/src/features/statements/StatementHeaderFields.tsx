import { payeeRoutes, type PayTerms } from '@hakobicho/domain/contract/monthEnd/payees';
import type { statementInput } from '@hakobicho/domain/contract/monthEnd/statements';
import { getToday } from '@hakobicho/domain/dates';
import {
  calculateDueDate,
  DEFAULT_TERMS,
  getLastClosedPeriod,
  type Terms,
} from '@hakobicho/domain/invoicing/terms';
import { excludeDeductions } from '@hakobicho/domain/monthEnd/deductions';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t } from '../../i18n/messages/statements';
import { useMembers } from '../team/useMembers';
import { DueDateWarning } from './DueDateWarning';

interface Props {
  form: SchemaForm<typeof statementInput>;
  isNew: boolean;
}

export function StatementHeaderFields({ form, isNew }: Props): ReactNode {
  const navigation = useNavigation();
  const { control, getValues, setValue, getFieldState } = form;
  const drivers = useMembers().data?.filter(({ role }) => role === 'driver');
  const [periodStart, dueDate, lines] = useWatch({ control, name: ['periodStart', 'dueDate', 'lines'] });
  const [appliedTerms, setAppliedTerms] = useState<PayTerms>({ ...DEFAULT_TERMS, deductions: [] });
  const isProposed = (field: 'periodStart' | 'periodEnd' | 'dueDate'): boolean =>
    isNew && !getFieldState(field).isDirty;

  function proposeDueDate(terms: Terms): void {
    if (isProposed('dueDate'))
      setValue('dueDate', calculateDueDate(terms, getValues('periodEnd'), getToday()));
  }

  /** Replaces the previous driver's proposals, and keeps what the user entered. */
  function applyTerms(terms: PayTerms): void {
    if (isProposed('periodStart') && isProposed('periodEnd')) {
      const { from, to } = getLastClosedPeriod(terms.closingDay, getToday());
      setValue('periodStart', from);
      setValue('periodEnd', to);
    }
    proposeDueDate(terms);
    const entered = excludeDeductions(getValues('deductions') ?? [], appliedTerms.deductions);
    setValue('deductions', [...excludeDeductions(terms.deductions, entered), ...entered]);
    setAppliedTerms(terms);
  }

  const termsLoading = useAction(async (userId: string) => {
    const terms = await callApi(payeeRoutes.terms, { params: { userId } });
    if (getValues('driverUserId') === userId) applyTerms(terms);
  });

  return (
    <Card>
      {drivers?.length === 0 && (
        <Notice
          tone="info"
          message={t('noDrivers')}
          action={{ label: t('openDrivers'), onPress: () => navigation.navigate('Drivers') }}
        />
      )}
      <SelectField
        control={control}
        name="driverUserId"
        label={t('driver')}
        isRequired
        options={(drivers ?? []).map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
        onSelect={isNew ? termsLoading.mutate : undefined}
      />
      <FieldRow>
        <DateField
          control={control}
          name="periodStart"
          label={t('periodStart')}
          isRequired
          className="flex-1"
        />
        <DateField
          control={control}
          name="periodEnd"
          label={t('periodEnd')}
          isRequired
          onSelect={() => proposeDueDate(appliedTerms)}
          className="flex-1"
        />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="issueDate"
          label={tInvoices('issueDate')}
          isRequired
          className="flex-1"
        />
        <DateField control={control} name="dueDate" label={t('dueDate')} isRequired className="flex-1" />
      </FieldRow>
      <DueDateWarning periodStart={periodStart} dueDate={dueDate} lines={lines} />
    </Card>
  );
}
