import { clientRoutes } from '@hakobicho/domain/contract/clients';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';

export function createClient(owner, fields = {}) {
  return owner.call(clientRoutes.create, { body: { name: '株式会社さくら物流', ...fields } });
}

/** The default lines total 14,240. */
export async function createDraftInvoice(owner, fields = {}) {
  const body = {
    clientId: 'clientId' in fields ? fields.clientId : (await createClient(owner)).id,
    issueDate: '2027-01-07',
    dueDate: '2027-02-28',
    lines: [
      { description: '配送料', qty: 1, unitPrice: 10_000, taxRate: 10 },
      { description: '飲料', qty: 1, unitPrice: 3000, taxRate: 8 },
    ],
    ...fields,
  };
  return owner.call(invoiceRoutes.create, { body });
}

export async function createIssuedInvoice(owner, fields = {}) {
  const { id } = await createDraftInvoice(owner, fields);
  return owner.call(invoiceRoutes.issue, { params: { id } });
}
