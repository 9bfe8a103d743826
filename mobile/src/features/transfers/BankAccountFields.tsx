import { ACCOUNT_TYPES, type BankAccount } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/transfers';
import { InstitutionField } from './InstitutionField';

const POSTAL_BANK_CODE = '9900';

export const BLANK_ACCOUNT: BankAccount = {
  bankCode: '',
  branchCode: '',
  accountType: 'ordinary',
  accountNumber: '',
  holderName: '',
};

export function formatAccount(account: BankAccount | null | undefined): string {
  if (!account) return t('notEntered');
  return `${t(`accountType.${account.accountType}`)} ${account.accountNumber} ${account.holderName}`;
}

/** Edits `bankAccount` of the form in the enclosing `FormProvider`. */
export function BankAccountFields(): ReactNode {
  const { control } = useFormContext<{ bankAccount: BankAccount }>();
  const isPostalBank = useWatch({ control, name: 'bankAccount.bankCode' }) === POSTAL_BANK_CODE;
  const typeOptions = ACCOUNT_TYPES.map((value) => ({ value, label: t(`accountType.${value}`) }));
  return (
    <Card>
      <InstitutionField field="bankCode" />
      {isPostalBank && <Notice tone="info" message={t('postalBankHint')} />}
      <InstitutionField field="branchCode" />
      <ChoiceField
        control={control}
        name="bankAccount.accountType"
        label={t('accountType')}
        options={typeOptions}
      />
      <TextField
        control={control}
        name="bankAccount.accountNumber"
        label={t('accountNumber')}
        keyboard="integer"
        isRequired
      />
      <TextField
        control={control}
        name="bankAccount.holderName"
        label={t('holderName')}
        hint={t('holderNameHint')}
        isRequired
      />
    </Card>
  );
}
