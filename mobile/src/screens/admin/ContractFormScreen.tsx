import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import {
  type Contract,
  type ContractInput,
  contractRoutes,
} from '@hakobicho/domain/contract/contracts/contracts';
import { boardRoutes, type JobDetail } from '@hakobicho/domain/contract/jobs/board';
import { buildDraftFromJob, buildNewDraft, type Sender } from '@hakobicho/domain/contracts/newDraft';
import { CONTRACT_TEMPLATES } from '@hakobicho/domain/contracts/terms';
import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { FormLoader, RecordLoader } from '../../components/form/RecordLoader';
import { ContractForm } from '../../features/contracts/form/ContractForm';
import { t } from '../../i18n/messages/contracts';
import { useAccount } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

export function ContractFormScreen({ route, navigation }: ScreenProps<'ContractForm'>): ReactNode {
  const { id, copyFromId, jobId, template = 'services' } = route.params ?? {};
  const email = useAccount()?.email ?? '';
  const title = t(id ? 'edit' : 'add');

  function buildInitialValues(sender: Sender, contract?: Contract, job?: JobDetail): ContractInput {
    const today = getToday();
    if (contract) return id ? contract : { ...contract, terms: { ...contract.terms, orderDate: today } };
    if (job?.contact) return buildDraftFromJob(job, job.contact, sender, today);
    return buildNewDraft(CONTRACT_TEMPLATES.find((name) => name === template) ?? null, sender, today);
  }

  return (
    <FormLoader title={title} query={useApiQuery(businessRoutes.get, {})}>
      {(business) => (
        <RecordLoader title={title} route={contractRoutes.get} id={id ?? copyFromId}>
          {(contract) => (
            <RecordLoader title={title} route={boardRoutes.get} id={jobId}>
              {(job) => (
                <ContractForm
                  title={title}
                  draftId={id}
                  sender={{ ...business, email }}
                  initialValues={buildInitialValues({ ...business, email }, contract, job)}
                  onSaved={(saved) => navigation.popTo('ContractDetail', { id: saved.id })}
                />
              )}
            </RecordLoader>
          )}
        </RecordLoader>
      )}
    </FormLoader>
  );
}
