import { randomUUID } from 'node:crypto';
import { createOwner } from '@hakobicho/dev/actors';
import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createDraftInvoice, createIssuedInvoice } from './support/invoices';
import { startTestServer } from './support/server';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

describe('issuing', () => {
  it('gives 20 concurrent drafts the numbers 0001 to 0020', async () => {
    const drafts = await Promise.all(Array.from({ length: 20 }, () => createDraftInvoice(owner)));
    const issued = await Promise.all(
      drafts.map(({ id }) => owner.call(invoiceRoutes.issue, { params: { id } })),
    );
    const expected = drafts.map((_, index) => `2027-${String(index + 1).padStart(4, '0')}`);
    expect(issued.map(({ number }) => number).sort()).toEqual(expected);
  });

  it('is idempotent', async () => {
    const invoice = await createIssuedInvoice(owner);
    expect(await owner.call(invoiceRoutes.issue, { params: { id: invoice.id } })).toEqual(invoice);
  });

  it('numbers each issue year separately', async () => {
    await createIssuedInvoice(owner);
    expect((await createIssuedInvoice(owner, { issueDate: '2026-12-31' })).number).toBe('2026-0001');
  });

  it('starts from a configured number', async () => {
    await owner.call(invoiceRoutes.setNumbering, { body: { year: 2027, nextNumber: 13 } });
    expect((await createIssuedInvoice(owner)).number).toBe('2027-0013');
  });

  it('rejects a next number that was already issued', async () => {
    await createIssuedInvoice(owner);
    const error = await owner.callForError(invoiceRoutes.setNumbering, {
      body: { year: 2027, nextNumber: 1 },
    });
    expect(error.details).toEqual([{ field: 'nextNumber', problem: 'too_small:2' }]);
  });

  it('requires a client and a line', async () => {
    const { id } = await createDraftInvoice(owner, { clientId: null, lines: [] });
    const error = await owner.callForError(invoiceRoutes.issue, { params: { id } });
    expect(error.details.map(({ field }) => field)).toEqual(['clientId', 'lines']);
  });

  it('rolls back when the disk is full', async () => {
    const { id } = await createDraftInvoice(owner);
    vi.spyOn(server.services.files, 'save').mockRejectedValueOnce(
      Object.assign(new Error('No space left'), { code: 'ENOSPC' }),
    );
    expect(await owner.callForError(invoiceRoutes.issue, { params: { id } })).toMatchObject({ status: 503 });
    expect(await owner.call(invoiceRoutes.get, { params: { id } })).toMatchObject({
      status: 'draft',
      number: null,
    });
    expect((await createIssuedInvoice(owner)).number).toBe('2027-0001');
  });
});

describe('an issued invoice', () => {
  it('cannot be edited', async () => {
    const invoice = await createIssuedInvoice(owner);
    const error = await owner.callForError(invoiceRoutes.update, {
      params: { id: invoice.id },
      body: invoice,
    });
    expect(error).toMatchObject({ status: 409, code: 'invoice_locked' });
  });

  it('cannot be deleted', async () => {
    const { id } = await createIssuedInvoice(owner);
    expect(await owner.callForError(invoiceRoutes.remove, { params: { id } })).toMatchObject({
      code: 'invoice_locked',
    });
  });

  it('is listed as overdue from the day after its due date', async () => {
    const { id } = await createIssuedInvoice(owner, { issueDate: '2026-12-01', dueDate: '2026-12-30' });
    await createIssuedInvoice(owner, { issueDate: '2026-12-01', dueDate: '2026-12-31' });
    server.setTime('2026-12-31T12:00:00+09:00');
    expect((await owner.call(invoiceRoutes.list, { query: { status: 'overdue' } })).items).toMatchObject([
      { id },
    ]);
  });
});

describe('payments on an invoice of 14,240', () => {
  let params;
  beforeEach(async () => {
    params = { id: (await createIssuedInvoice(owner)).id };
  });
  const recordPayment = (body) => owner.call(invoiceRoutes.recordPayment, { params, body });

  it('marks it partially paid after 5,000', async () => {
    expect(await recordPayment({ amount: 5000 })).toMatchObject({
      status: 'partially_paid',
      paidAmount: 5000,
    });
  });

  it('marks it paid when a bank fee covers the remainder', async () => {
    expect(await recordPayment({ amount: 13_800, fee: 440 })).toMatchObject({
      status: 'paid',
      paidAmount: 14_240,
    });
  });

  it('records concurrent requests with the same id once', async () => {
    const body = { id: randomUUID(), amount: 5000 };
    await Promise.all([recordPayment(body), recordPayment(body), recordPayment(body)]);
    expect((await owner.call(invoiceRoutes.get, { params })).paidAmount).toBe(5000);
  });

  it('prevents voiding', async () => {
    await recordPayment({ amount: 1 });
    expect(await owner.callForError(invoiceRoutes.void, { params })).toMatchObject({
      code: 'invoice_has_payments',
    });
  });

  it('allows voiding after a reversal', async () => {
    const { payments } = await recordPayment({ amount: 5000 });
    await owner.call(invoiceRoutes.reversePayment, { params: { ...params, paymentId: payments[0].id } });
    expect(await owner.call(invoiceRoutes.void, { params })).toMatchObject({ status: 'void', paidAmount: 0 });
  });
});
