import { termsInput } from '@hakobicho/domain/contract/clients';
import { payeeRoutes, type PayTerms, payTermsInput } from '@hakobicho/domain/contract/monthEnd/payees';
import { exceedsPaymentLimit } from '@hakobicho/domain/contracts/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Card, Section } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormLoader } from '../../components/form/RecordLoader';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TermsFields } from '../../features/clients/TermsFields';
import { StatementDeductionFields } from '../../features/statements/StatementDeductionFields';
import { useMemberNames } from '../../features/team/useMembers';
import { formatAccount } from '../../features/transfers/BankAccountFields';
import { t as tClients } from '../../i18n/messages/clients';
import { t } from '../../i18n/messages/statements';
import { t as tTransfers } from '../../i18n/messages/transfers';
import type { ScreenProps } from '../../types/navigation';

function PayTermsForm({ userId, terms }: { userId: string; terms: PayTerms }): ReactNode {
  const navigation = useNavigation();
  const params = { userId };
  const form = useSchemaForm(payTermsInput, terms);
  const isLate = exceedsPaymentLimit(termsInput.parse(useWatch({ control: form.control })));
  const profile = useApiQuery(payeeRoutes.profile, { params }).data;
  const profileRow: MenuRow = {
    icon: 'card-outline',
    label: tTransfers('profile'),
    hint: profile && formatAccount(profile.bankAccount),
    onPress: () => navigation.navigate('PayeeProfile', { id: userId }),
  };
  return (
    <FormScreen
      title={t('payTerms')}
      form={form}
      onSubmit={(body) => mutateApi(payeeRoutes.setTerms, { params, body })}
    >
      <MenuGroup title={useMemberNames()(userId)} rows={[profileRow]} />
      <FormProvider {...form}>
        <Section title={tClients('terms')}>
          <Card>
            <TermsFields />
            {isLate && <Notice tone="caution" message={t('termsLate')} />}
          </Card>
        </Section>
        <Section title={t('recurringDeductions')}>
          <Text variant="caption">{t('recurringHint')}</Text>
          <StatementDeductionFields />
        </Section>
      </FormProvider>
    </FormScreen>
  );
}

export function PayeeSettingsScreen({ route }: ScreenProps<'PayeeSettings'>): ReactNode {
  const { userId } = route.params;
  return (
    <FormLoader
      key={userId}
      title={t('payTerms')}
      query={useApiQuery(payeeRoutes.terms, { params: { userId } })}
    >
      {(terms) => <PayTermsForm userId={userId} terms={terms} />}
    </FormLoader>
  );
}
