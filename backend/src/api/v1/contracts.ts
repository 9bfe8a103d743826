import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { receivedContractRoutes } from '@hakobicho/domain/contract/contracts/receivedContracts';
import { contractRepository, listReceivedContracts } from '../../repositories/contracts';
import { contractService, previewContract } from '../../services/contracts/contracts';
import { getContractPdf } from '../../services/contracts/documents';
import { declineContract, signContract, withdrawContract } from '../../services/contracts/outcomes';
import { getReceivedContract, toReceivedContract } from '../../services/contracts/received';
import { buildAccountSignature, resendContract, sendContract } from '../../services/contracts/sending';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const contractEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(contractRoutes, contractService),
  defineEndpoint(contractRoutes.send, (context, { params, body }) => sendContract(context, params.id, body)),
  defineEndpoint(contractRoutes.resend, (context, { params }) => resendContract(context, params.id)),
  defineEndpoint(contractRoutes.withdraw, async (context, { params }) =>
    withdrawContract(context, await contractRepository.get(context, params.id)),
  ),
  defineEndpoint(contractRoutes.pdf, async (context, { params }) => {
    const contract = await contractRepository.get(context, params.id);
    return getContractPdf(context, await previewContract(context, contract));
  }),

  defineEndpoint(receivedContractRoutes.list, ({ db, user }, { query }) =>
    listReceivedContracts(db, user.email, query),
  ),
  defineEndpoint(receivedContractRoutes.get, async (context, { params }) =>
    toReceivedContract(await getReceivedContract(context, params.id)),
  ),
  defineEndpoint(receivedContractRoutes.sign, async (context, { params, body }) => {
    const contract = await getReceivedContract(context, params.id);
    return toReceivedContract(await signContract(context, contract, buildAccountSignature(context, body)));
  }),
  defineEndpoint(receivedContractRoutes.decline, async (context, { params, body }) => {
    const contract = await getReceivedContract(context, params.id);
    return toReceivedContract(await declineContract(context, contract, body.reason));
  }),
  defineEndpoint(receivedContractRoutes.pdf, async (context, { params }) =>
    getContractPdf(context, await getReceivedContract(context, params.id)),
  ),
];
