import { sweepReminders } from '@hakobicho/backend/services/notifications/reminders';
import { createIssuedInvoice } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { addDays, getToday } from '@hakobicho/domain/dates';
import { expect, test } from '../support/fixtures';

test('"see details" on an invoice notification opens that invoice', async ({ app, page, server }) => {
  const owner = await createOwner(server);
  const issueDate = getToday();
  await createIssuedInvoice(owner, { issueDate, dueDate: addDays(issueDate, 30) });
  const invoice = await createIssuedInvoice(owner, { issueDate, dueDate: addDays(issueDate, 2) });
  await sweepReminders(server.services);
  await app.openAs(owner, '/notifications');

  const notification = page.getByRole('group').filter({ hasText: invoice.number });
  await notification.getByRole('button', { name: '詳細を見る' }).click();

  await expect(page).toHaveURL(`${app.webUrl}/invoices/${invoice.id}`);
  await expect(app.getText(new RegExp(invoice.number)).first()).toBeVisible();
  await expect(app.getButton('入金を記録')).toBeVisible();
});
