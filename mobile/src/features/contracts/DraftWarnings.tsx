import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import type { Contract } from '@hakobicho/domain/contract/contracts/contracts';
import { exceedsPaymentLimit, listMissingTerms } from '@hakobicho/domain/contracts/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Notice } from '../../components/Notice';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/contracts';
import { t as tTerms } from '../../i18n/messages/contractTerms';
import { getTermLabel } from './form/TermTextFields';

export function DraftWarnings({ contract, onEdit }: { contract: Contract; onEdit: () => void }): ReactNode {
  const navigation = useNavigation();
  const business = useApiQuery(businessRoutes.get, {}).data;
  const { template, terms } = contract;
  if (!template) return null;
  const missingLabels = listMissingTerms(contract).map((name) => getTermLabel(template, name));
  const isExplained = terms.undecidedReason !== '' && terms.undecidedUntil !== null;
  const action = { label: tCommon('edit'), onPress: onEdit };
  return (
    <>
      {missingLabels.length > 0 && !isExplained && (
        <Notice
          tone="caution"
          message={t('missingTerms', { terms: missingLabels.join(' / ') })}
          action={action}
        />
      )}
      {template !== 'vehicle_lease' && exceedsPaymentLimit(terms) && (
        <Notice tone="caution" message={tTerms('paymentTooLate')} action={action} />
      )}
      {business?.address === '' && (
        <Notice
          tone="caution"
          message={t('senderAddressMissing')}
          action={{ label: t('registerAddress'), onPress: () => navigation.navigate('Issuer') }}
        />
      )}
    </>
  );
}
