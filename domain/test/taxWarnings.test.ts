import { describe, expect, it } from 'vitest';
import { buildCost, buildEntry, buildSale, listWarningCodes } from './support/taxSource';

describe('an expense that may be an asset', () => {
  it('is flagged from 100,000 yen', () => {
    expect(listWarningCodes({ entries: [buildCost('supplies', 100_000)] })).toContain('possible_assets');
  });

  it.each([
    ['under 100,000 yen', buildCost('supplies', 99_999)],
    ['as a monthly total', buildCost('supplies', 100_000, { sourceType: 'monthly_total' })],
  ])('is not flagged %s', (_, entry) => {
    expect(listWarningCodes({ entries: [entry] })).not.toContain('possible_assets');
  });
});

describe('an outsourcing expense', () => {
  const statement = buildEntry('outsourcing', 'payable', 440_000, {
    sourceType: 'statement',
    counterparty: '佐藤 健',
    workDate: '2026-06-30',
  });

  it('is flagged when its payee has a statement', () => {
    const transfer = buildCost('outsourcing', 396_000, { counterparty: '佐藤健', workDate: '2026-07-31' });
    expect(listWarningCodes({ entries: [statement, transfer] })).toContain('duplicate_driver_pay');
  });

  it("is not flagged before its payee's first statement", () => {
    const transfer = buildCost('outsourcing', 396_000, { counterparty: '佐藤 健', workDate: '2026-05-31' });
    expect(listWarningCodes({ entries: [transfer, statement] })).not.toContain('duplicate_driver_pay');
  });
});

describe('wages recorded as an expense', () => {
  const relatives = [
    { name: '山田 花子', relation: 'spouse', birthDate: '1987-02-03', isFamilyWorker: true },
  ];
  const answers = { deductions: { choice: 'entered', relatives } };

  it('are flagged when paid to a listed relative', () => {
    const entries = [buildCost('wages', 80_000, { counterparty: '山田花子' })];
    expect(listWarningCodes({ entries, answers })).toContain('family_wages');
  });

  it('are not flagged when paid to an employee', () => {
    const entries = [buildCost('wages', 80_000, { counterparty: '佐藤 健' })];
    expect(listWarningCodes({ entries, answers })).not.toContain('family_wages');
  });
});

describe('a sale without a tax rate', () => {
  const entries = [buildSale(440_000, { taxRate: 0, workDate: '2026-06-30' })];

  it('is flagged for a taxable person', () => {
    expect(listWarningCodes({ entries })).toContain('untaxed_sales');
  });

  it('is not flagged before the registration date', () => {
    const answers = { consumption: { choice: 'relief', registeredFrom: '2026-07-01' } };
    expect(listWarningCodes({ entries, answers })).not.toContain('untaxed_sales');
  });
});

describe('an invoice issued in February', () => {
  const buildInvoice = (line) => ({
    number: '2027-0001',
    status: 'sent',
    clientName: '見本運送',
    issueDate: '2027-02-01',
    total: 440_000,
    lines: [line],
  });

  it('is flagged when a line spans the new year', () => {
    const yearEndInvoices = [buildInvoice({ workFrom: '2026-12-26', workTo: '2027-01-25' })];
    expect(listWarningCodes({ yearEndInvoices })).toContain('january_invoices');
  });

  it('is not flagged for work on its issue date', () => {
    const yearEndInvoices = [buildInvoice({ workFrom: '2027-02-01', workTo: '2027-02-01' })];
    expect(listWarningCodes({ yearEndInvoices })).not.toContain('january_invoices');
  });
});
