import { createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { expect, test } from '../support/fixtures';

test('a payment of 5,000 on 14,240 makes the invoice partially paid', async ({ app, server }) => {
  const owner = await createOwner(server);
  const { id } = await createIssuedInvoice(owner);
  await app.openAs(owner, `/invoices/${id}`);

  await app.pressButton('入金を記録');
  await app.getField('入金額').fill('5000');
  await app.pressButton('保存');

  await expect(app.getText('一部入金')).toBeVisible();
  expect(await owner.call(invoiceRoutes.get, { params: { id } })).toMatchObject({
    status: 'partially_paid',
    paidAmount: 5000,
  });
});
