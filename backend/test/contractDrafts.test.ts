import { createOwner } from '@hakobicho/dev/actors';
import { businessRoutes } from '@hakobicho/domain/contract/businesses';
import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { describe, expect, it } from 'vitest';
import { createDraftContract, createSentContract, SIGNATURE } from './support/contracts';
import { extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const owner = await createOwner(server);

describe('a draft', () => {
  it('saves with only a title, a body and an address', async () => {
    const body = { title: '覚書', body: '甲と乙は合意した。', counterpartyEmail: 'Taro@Example.com' };
    expect(await owner.call(contractRoutes.create, { body })).toMatchObject({
      ...body,
      counterpartyEmail: 'taro@example.com',
      status: 'draft',
      signatureImage: null,
      signedAt: null,
    });
  });

  it('needs a body or a template', async () => {
    const body = { title: '覚書', counterpartyEmail: 'taro@example.com' };
    expect((await owner.callForError(contractRoutes.create, { body })).details).toEqual([
      { field: 'body', problem: 'required' },
    ]);
  });

  it("cannot be addressed to the sender's own address", async () => {
    await expect(createDraftContract(owner, { counterpartyEmail: owner.user.email })).rejects.toThrow(
      'contract_own_address',
    );
  });

  it.each([
    ['services', '第4条（独立した事業者であることの確認）'],
    ['transport', '第5条（荷役作業・附帯業務）'],
    ['vehicle_lease', '第4条（車検証上の使用者・届出名義）'],
  ])('prints the clauses of the %s template', async (template, heading) => {
    const { id } = await createDraftContract(owner, { template });
    const { bytes } = await owner.call(contractRoutes.pdf, { params: { id } });
    expect(await extractPdfText(bytes)).toContain(heading);
  });

  it('keeps an edited body when only the terms change', async () => {
    const { id, body, ...draft } = await createDraftContract(owner, { body: '編集した本文' });
    const updated = await owner.call(contractRoutes.update, {
      params: { id },
      body: { ...draft, terms: { fee: '１８，０００' } },
    });
    expect(updated.body).toBe('編集した本文');
    expect(updated.keyTerms).toContainEqual(['報酬', '1日あたり18,000円（税込）']);
  });
});

describe('sending', () => {
  it.each(['', 'M10 10L10 10', '"/><script>alert(1)</script>'])(
    'rejects the signature %j',
    async (signatureImage) => {
      const { id } = await createDraftContract(owner);
      const error = await owner.callForError(contractRoutes.send, {
        params: { id },
        body: { signatureImage },
      });
      expect(error).toMatchObject({ status: 422, details: [{ field: 'signatureImage' }] });
    },
  );

  it('freezes the text against edits', async () => {
    const contract = await createSentContract(owner);
    const request = { params: { id: contract.id }, body: { ...contract, body: '変更' } };
    expect(await owner.callForError(contractRoutes.update, request)).toMatchObject({
      code: 'contract_locked',
    });
  });

  it('freezes the text against changes to the business', async () => {
    const sender = await createOwner(server);
    const contract = await createSentContract(sender);
    await sender.call(businessRoutes.update, { body: { name: '新しい屋号' } });
    expect(await sender.call(contractRoutes.get, { params: { id: contract.id } })).toEqual(contract);
  });

  it('sends one mail for a repeated request', async () => {
    const { id, counterpartyEmail } = await createSentContract(owner);
    await owner.call(contractRoutes.send, { params: { id }, body: SIGNATURE });
    expect(server.mail.listMails(counterpartyEmail)).toHaveLength(1);
  });

  it('can be resent after an SMTP failure', async () => {
    const { id, counterpartyEmail } = await createDraftContract(owner);
    server.mail.isRejecting = true;
    const error = await owner.callForError(contractRoutes.send, { params: { id }, body: SIGNATURE });
    expect(error.code).toBe('mail_failed');
    server.mail.isRejecting = false;
    await owner.call(contractRoutes.resend, { params: { id } });
    expect(server.mail.listMails(counterpartyEmail)).toHaveLength(1);
  });

  it('adds no mail recipient for a header line in the title', async () => {
    const title = '<b>契約</b>\r\nBcc: other@example.com';
    const { counterpartyEmail } = await createSentContract(owner, { title });
    const [mail] = server.mail.listMails(counterpartyEmail);
    expect(mail.recipients).toEqual([counterpartyEmail]);
  });

  it('keeps markup in the title as plain text in the mail', async () => {
    const title = '<b>契約</b>\r\nBcc: other@example.com';
    const { counterpartyEmail } = await createSentContract(owner, { title });
    const [mail] = server.mail.listMails(counterpartyEmail);
    expect(mail.html).toBeUndefined();
    expect(mail.text).toContain('<b>契約</b>');
  });
});

describe('a sent contract', () => {
  it('cannot be deleted', async () => {
    const { id } = await createSentContract(owner);
    expect(await owner.callForError(contractRoutes.remove, { params: { id } })).toMatchObject({
      status: 409,
    });
  });

  it('can be deleted once withdrawn', async () => {
    const params = { id: (await createSentContract(owner)).id };
    await owner.call(contractRoutes.withdraw, { params });
    await owner.call(contractRoutes.remove, { params });
    expect(await owner.callForError(contractRoutes.get, { params })).toMatchObject({ status: 404 });
  });

  it('leaves the sent filter once withdrawn', async () => {
    const sender = await createOwner(server);
    const pending = await createSentContract(sender);
    await sender.call(contractRoutes.withdraw, { params: { id: (await createSentContract(sender)).id } });
    const { items } = await sender.call(contractRoutes.list, { query: { status: 'sent' } });
    expect(items.map(({ id }) => id)).toEqual([pending.id]);
  });
});
