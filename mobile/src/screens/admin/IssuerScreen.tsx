import { type Business, businessInput, businessRoutes } from '@hakobicho/domain/contract/businesses';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { FormLoader } from '../../components/form/RecordLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { BusinessFields } from '../../features/business/BusinessFields';
import { t } from '../../i18n/messages/business';

function IssuerForm({ business }: { business: Business }): ReactNode {
  const form = useSchemaForm(businessInput, business);
  return (
    <FormScreen
      title={t('issuer')}
      form={form}
      onSubmit={(body) => mutateApi(businessRoutes.update, { body })}
    >
      <Notice tone="info" message={t('issuerIntro')} />
      <BusinessFields control={form.control} />
    </FormScreen>
  );
}

export function IssuerScreen(): ReactNode {
  return (
    <FormLoader title={t('issuer')} query={useApiQuery(businessRoutes.get, {})}>
      {(business) => <IssuerForm business={business} />}
    </FormLoader>
  );
}
