import { type BankAccount, bankAccountInput } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import {
  type PayeeProfile,
  payeeProfileInput,
  payeeRoutes,
} from '@hakobicho/domain/contract/monthEnd/payees';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card, Section } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormLoader } from '../../components/form/RecordLoader';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { CheckDigitWarning } from '../../features/business/CheckDigitWarning';
import { useMemberNames } from '../../features/team/useMembers';
import { BankAccountFields, BLANK_ACCOUNT } from '../../features/transfers/BankAccountFields';
import { t as tBusiness } from '../../i18n/messages/business';
import { t } from '../../i18n/messages/transfers';
import { useAccount } from '../../store/session';

/** Lets the registration number be saved before any bank account is entered. */
function convertBlankToNull(account: BankAccount): BankAccount | null {
  const { bankCode, branchCode, accountNumber, holderName } = account;
  return bankCode || branchCode || accountNumber || holderName ? account : null;
}

const profileForm = payeeProfileInput.extend({
  bankAccount: z.preprocess(convertBlankToNull, bankAccountInput.nullable()),
});

function PayeeProfileForm({ userId, profile }: { userId: string; profile: PayeeProfile }): ReactNode {
  const form = useSchemaForm(profileForm, { ...profile, bankAccount: profile.bankAccount ?? BLANK_ACCOUNT });
  const { control } = form;
  const name = useMemberNames()(userId);
  return (
    <FormScreen
      title={t('profile')}
      form={form}
      onSubmit={(body) => mutateApi(payeeRoutes.setProfile, { params: { userId }, body })}
    >
      <Section title={t('bankAccountOf', { name })}>
        <FormProvider {...form}>
          <BankAccountFields />
        </FormProvider>
      </Section>
      <Card>
        <TextField
          control={control}
          name="invoiceRegNo"
          label={tBusiness('registrationNumber')}
          hint={tBusiness('registrationHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <CheckDigitWarning input={useWatch({ control, name: 'invoiceRegNo' })} />
      </Card>
    </FormScreen>
  );
}

/** Without `id`, edits the signed-in driver's own profile. */
export function PayeeProfileScreen({ route }: { route: { params?: { id: string } } }): ReactNode {
  const ownUserId = useAccount()?.id ?? '';
  const userId = route.params?.id ?? ownUserId;
  return (
    <FormLoader
      key={userId}
      title={t('profile')}
      query={useApiQuery(payeeRoutes.profile, { params: { userId } })}
    >
      {(profile) => <PayeeProfileForm userId={userId} profile={profile} />}
    </FormLoader>
  );
}
