import { t } from '../../i18n/messages/contracts';
import { ContractDetailScreen } from '../../screens/admin/ContractDetailScreen';
import { ContractFormScreen } from '../../screens/admin/ContractFormScreen';
import { ContractSendScreen } from '../../screens/admin/ContractSendScreen';
import { ContractTemplatesScreen } from '../../screens/admin/ContractTemplatesScreen';
import { ContractTextScreen } from '../../screens/admin/ContractTextScreen';
import { ContractDeclineScreen } from '../../screens/common/ContractDeclineScreen';
import { ContractSignScreen } from '../../screens/common/ContractSignScreen';
import { ContractsScreen } from '../../screens/common/ContractsScreen';
import { ReceivedContractScreen } from '../../screens/common/ReceivedContractScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Contracts: { tab?: string } | undefined;
    ContractTemplates: undefined;
    ContractForm: { id?: string; template?: string; copyFromId?: string; jobId?: string } | undefined;
    ContractDetail: { id: string };
    ContractText: { id: string; clauseIndex?: string };
    ContractSend: { id: string };
    ReceivedContract: { id: string };
    ContractSign: { id: string };
    ContractDecline: { id: string };
  }
}

export const contractsArea: Area = {
  screens: {
    Contracts: {
      component: ContractsScreen,
      path: 'contracts',
      audience: 'user',
      menu: { group: 'team', icon: 'document-lock-outline', getLabel: () => t('title') },
    },
    ContractTemplates: { component: ContractTemplatesScreen, path: 'contract-templates', audience: 'admin' },
    ContractForm: { component: ContractFormScreen, path: 'contract-editor/:id?', audience: 'admin' },
    ContractDetail: { component: ContractDetailScreen, path: 'contracts/:id', audience: 'admin' },
    ContractText: { component: ContractTextScreen, path: 'contracts/:id/text', audience: 'admin' },
    ContractSend: { component: ContractSendScreen, path: 'contracts/:id/send', audience: 'admin' },
    ReceivedContract: { component: ReceivedContractScreen, path: 'received-contracts/:id', audience: 'user' },
    ContractSign: { component: ContractSignScreen, path: 'received-contracts/:id/sign', audience: 'user' },
    ContractDecline: {
      component: ContractDeclineScreen,
      path: 'received-contracts/:id/decline',
      audience: 'user',
    },
  },
};
