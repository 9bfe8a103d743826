import { createOwner } from '@hakobicho/dev/actors';
import { contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { addMilliseconds, HOUR_MS } from '@hakobicho/domain/dates';
import { describe, expect, it } from 'vitest';
import { contractRepository } from '../src/repositories/contracts';
import { createSentContract, getSigningUrl, SIGNATURE } from './support/contracts';
import { startTestServer } from './support/server';

const server = await startTestServer();
const owner = await createOwner(server);
const BODY = '第1条（秘密）\n確認前に見えてはならない条文';
const SIGN_FORM = { ...SIGNATURE, signerName: '佐藤 健' };

async function createLink(fields = {}) {
  const contract = await createSentContract(owner, { body: BODY, ...fields });
  return { contract, url: getSigningUrl(server, contract.counterpartyEmail), cookie: '' };
}

function getPage({ url, cookie }, path = '') {
  return fetch(url + path, { headers: { cookie }, redirect: 'manual' });
}

function submitForm({ url, cookie }, action: string, fields = {}) {
  return fetch(`${url}/${action}`, {
    method: 'POST',
    headers: { cookie },
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
}

async function createVerifiedLink(fields = {}) {
  const link = await createLink(fields);
  await submitForm(link, 'code');
  const response = await submitForm(link, 'verify', {
    code: server.mail.getLatestCode(link.contract.counterpartyEmail),
  });
  return { ...link, cookie: response.headers.get('set-cookie').split(';')[0] };
}

const readStoredContract = ({ contract }) =>
  contractRepository.get({ db: server.services.db, businessId: owner.businessId }, contract.id);

describe('a link', () => {
  it('changes nothing when it is opened', async () => {
    const link = await createLink();
    const before = await readStoredContract(link);
    for (const path of ['', '/code', '/pdf']) await getPage(link, path);
    expect(await readStoredContract(link)).toEqual(before);
  });

  it('sends no mail when it is opened', async () => {
    const link = await createLink();
    for (const path of ['', '/code', '/pdf']) await getPage(link, path);
    expect(server.mail.listMails(link.contract.counterpartyEmail)).toHaveLength(1);
  });

  it("redirects a GET of a form's URL to its page", async () => {
    const link = await createLink();
    expect((await fetch(`${link.url}/verify`)).url).toBe(link.url);
  });

  it('expires', async () => {
    const link = await createLink();
    server.setTime(link.contract.linkExpiresAt);
    expect((await getPage(link)).status).toBe(410);
  });

  it('stops working when the contract is withdrawn', async () => {
    const link = await createVerifiedLink();
    await owner.call(contractRoutes.withdraw, { params: { id: link.contract.id } });
    expect((await submitForm(link, 'sign', SIGN_FORM)).status).toBe(410);
  });

  it('is replaced by a resend', async () => {
    const link = await createLink();
    await owner.call(contractRoutes.resend, { params: { id: link.contract.id } });
    expect((await getPage(link)).status).toBe(404);
    expect((await fetch(getSigningUrl(server, link.contract.counterpartyEmail))).status).toBe(200);
  });
});

describe('before the code is entered', async () => {
  const link = await createLink();

  it('the text is hidden', async () => {
    expect(await (await getPage(link)).text()).not.toContain('見えてはならない');
  });

  it('the PDF is withheld', async () => {
    expect((await getPage(link, '/pdf')).status).toBe(303);
  });

  it.each([
    ['sign', SIGN_FORM],
    ['decline', { reason: '理由' }],
  ])('%s is refused', async (action, fields) => {
    expect((await submitForm(link, action, fields)).status).toBe(403);
  });

  it("another link's session is not accepted", async () => {
    const { cookie } = await createVerifiedLink();
    expect((await submitForm({ ...link, cookie }, 'sign', SIGN_FORM)).status).toBe(403);
  });

  it("another contract's code is not accepted", async () => {
    const { counterpartyEmail } = link.contract;
    await submitForm(await createLink({ counterpartyEmail }), 'code');
    expect(
      (await submitForm(link, 'verify', { code: server.mail.getLatestCode(counterpartyEmail) })).status,
    ).toBe(422);
  });
});

describe('after the code is entered', () => {
  it('signing records how the address was verified', async () => {
    const link = await createVerifiedLink();
    await submitForm(link, 'sign', SIGN_FORM);
    expect(await readStoredContract(link)).toMatchObject({
      status: 'signed',
      signer: { name: '佐藤 健', email: link.contract.counterpartyEmail, verification: 'mailed_code' },
    });
  });

  it('submitting the used code again opens the contract', async () => {
    const link = await createVerifiedLink();
    const code = server.mail.getLatestCode(link.contract.counterpartyEmail);
    expect((await submitForm(link, 'verify', { code })).status).toBe(303);
  });

  it('an empty signature is refused', async () => {
    const response = await submitForm(await createVerifiedLink(), 'sign', {
      ...SIGN_FORM,
      signatureImage: '',
    });
    expect(response.status).toBe(422);
  });

  it('a declined contract cannot be signed', async () => {
    const link = await createVerifiedLink();
    await submitForm(link, 'decline', { reason: '理由' });
    expect((await submitForm(link, 'sign', SIGN_FORM)).status).toBe(409);
  });

  it('the session expires', async () => {
    const link = await createVerifiedLink();
    server.setTime(addMilliseconds(new Date(), 3 * HOUR_MS));
    expect((await submitForm(link, 'sign', SIGN_FORM)).status).toBe(403);
  });

  it('markup in the contract and in a rejected form is escaped', async () => {
    const markup = '"><img src=x>';
    const link = await createVerifiedLink({ title: markup, body: markup, counterpartyName: markup });
    const page = await (
      await submitForm(link, 'sign', { signerName: markup, signatureImage: markup })
    ).text();
    expect(page).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(page).not.toContain('<img');
  });
});
