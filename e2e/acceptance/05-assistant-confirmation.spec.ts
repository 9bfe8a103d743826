import { createClient } from '@hakobicho/backend/test/support/invoices';
import { createOwner } from '@hakobicho/dev/actors';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { sendChatRequest } from '../support/chat';
import { expect, test } from '../support/fixtures';

for (const request of ['さくら物流に配送料5万円の請求書を作って', '請求書を作って']) {
  test(`cancelling the card for ${request} creates no invoice`, async ({ app, server }) => {
    const owner = await createOwner(server, { plan: 'personal' });
    await createClient(owner);
    await app.openAs(owner, '/assistant');

    await sendChatRequest(app, request);
    await app.pressButton('キャンセル');

    await expect(app.getText('キャンセル済み')).toBeVisible();
    expect((await owner.call(invoiceRoutes.list)).items).toEqual([]);
    const [reply] = (await owner.call(chatRoutes.list)).items;
    expect(reply.action).toMatchObject({ kind: 'draft_invoice', status: 'cancelled' });
  });
}
