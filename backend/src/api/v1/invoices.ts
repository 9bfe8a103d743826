import { invoiceRoutes as routes } from '@hakobicho/domain/contract/invoices';
import { getNumbering } from '../../repositories/invoiceCounters';
import { getInvoicePdf, getPaymentReceiptPdf } from '../../services/invoicing/documents';
import { invoiceService } from '../../services/invoicing/invoices';
import { issueInvoice, setNumbering, voidInvoice } from '../../services/invoicing/issuing';
import { mailInvoice } from '../../services/invoicing/mailing';
import { recordPayment, reversePayment } from '../../services/invoicing/payments';
import { type Endpoint, defineEndpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const invoiceEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(routes, invoiceService),
  defineEndpoint(routes.issue, (context, { params }) => issueInvoice(context, params.id)),
  defineEndpoint(routes.void, (context, { params, query }) => voidInvoice(context, params.id, query.reason)),
  defineEndpoint(routes.pdf, (context, { params }) => getInvoicePdf(context, params.id)),
  defineEndpoint(routes.mail, (context, { params, body }) => mailInvoice(context, params.id, body)),
  defineEndpoint(routes.recordPayment, (context, { params, body }) =>
    recordPayment(context, params.id, body),
  ),
  defineEndpoint(routes.reversePayment, (context, { params, query }) =>
    reversePayment(context, params.id, params.paymentId, query.reason),
  ),
  defineEndpoint(routes.paymentReceipt, (context, { params, body }) =>
    getPaymentReceiptPdf(context, params.id, params.paymentId, body.honorific),
  ),
  defineEndpoint(routes.numbering, (context, { query }) => getNumbering(context, query.year)),
  defineEndpoint(routes.setNumbering, (context, { body }) => setNumbering(context, body)),
];
