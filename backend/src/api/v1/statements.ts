import { bankRoutes } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import { statementRoutes as routes } from '@hakobicho/domain/contract/monthEnd/statements';
import { transferRoutes } from '@hakobicho/domain/contract/monthEnd/transfers';
import { searchBankDirectory } from '../../adapters/bankDirectory';
import { saveRemitter } from '../../repositories/payees';
import { getPayee, setPayeeProfile, setPayTerms } from '../../services/monthEnd/payees';
import { bookStatement, getBooking } from '../../services/monthEnd/statementBooking';
import { confirmStatement, questionStatement } from '../../services/monthEnd/statementReplies';
import { getStatementPdf, statementService } from '../../services/monthEnd/statements';
import { sendStatement } from '../../services/monthEnd/statementSending';
import { reissueStatement, voidStatement } from '../../services/monthEnd/statementVoiding';
import {
  exportTransferFile,
  getPendingTransfers,
  markStatementsPaid,
  reverseStatementPayment,
} from '../../services/monthEnd/transfers';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const statementEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(routes, statementService),
  defineEndpoint(routes.pdf, (context, { params }) => getStatementPdf(context, params.id)),
  defineEndpoint(routes.send, (context, { params }) => sendStatement(context, params.id)),
  defineEndpoint(routes.void, (context, { params, query }) =>
    voidStatement(context, params.id, query.reason),
  ),
  defineEndpoint(routes.reissue, (context, { params, query }) =>
    reissueStatement(context, params.id, query.reason),
  ),
  defineEndpoint(routes.reversePayment, (context, { params, query }) =>
    reverseStatementPayment(context, params.id, query.reason),
  ),
  defineEndpoint(routes.confirm, (context, { params }) => confirmStatement(context, params.id)),
  defineEndpoint(routes.question, (context, { params, body }) =>
    questionStatement(context, params.id, body.message),
  ),
  defineEndpoint(routes.booking, (context, { params }) => getBooking(context, params.id)),
  defineEndpoint(routes.book, (context, { params, body }) =>
    bookStatement(context, params.id, body.targetBusinessId),
  ),

  defineEndpoint(payeeRoutes.profile, (context, { params }) => getPayee(context, params.userId)),
  defineEndpoint(payeeRoutes.setProfile, (context, { params, body }) =>
    setPayeeProfile(context, params.userId, body),
  ),
  defineEndpoint(payeeRoutes.terms, (context, { params }) => getPayee(context, params.userId)),
  defineEndpoint(payeeRoutes.setTerms, (context, { params, body }) =>
    setPayTerms(context, params.userId, body),
  ),
  defineEndpoint(bankRoutes.search, (_, { query }) => searchBankDirectory(query.search, query.bankCode)),

  defineEndpoint(transferRoutes.pending, getPendingTransfers),
  defineEndpoint(transferRoutes.setRemitter, (context, { body }) => saveRemitter(context, body)),
  defineEndpoint(transferRoutes.file, (context, { body }) => exportTransferFile(context, body)),
  defineEndpoint(transferRoutes.markPaid, (context, { body }) => markStatementsPaid(context, body)),
];
