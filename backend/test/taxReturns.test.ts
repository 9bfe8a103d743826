import { createOwner } from '@hakobicho/dev/actors';
import { answerInterview, SAMPLE_FILER, seedCourierYear } from '@hakobicho/dev/sample/courierYear';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { describe, expect, it } from 'vitest';
import { updateBusiness } from '../src/repositories/businesses';
import { extractPdfText } from './support/pdf';
import { startTestServer } from './support/server';

const server = await startTestServer();
const params = { year: '2026' };

async function createInterviewedOwner(answers = {}, year = 2026) {
  const owner = await createOwner(server, { plan: 'personal' });
  await answerInterview(owner, year, answers);
  return owner;
}

const addExpense = (owner, date) =>
  owner.call(expenseRoutes.create, { body: { date, vendor: '見本石油', amount: 5000, category: 'fuel' } });

async function downloadFile(owner, { year, files }, kind) {
  const { id } = files.find((file) => file.kind === kind);
  return Buffer.from((await owner.call(taxRoutes.file, { params: { year, id } })).bytes);
}

describe('the interview', () => {
  it.each(['2024', '2028', 'abc'])('refuses year %s', async (year) => {
    const owner = await createOwner(server, { plan: 'personal' });
    expect(await owner.callForError(taxRoutes.preview, { params: { year } })).toMatchObject({
      status: 422,
      code: 'tax_year_unsupported',
    });
  });

  it('keeps the other answers when one is saved', async () => {
    const owner = await createInterviewedOwner({ filing: { choice: 'blue' } });
    await owner.call(taxRoutes.saveAnswers, { params, body: { loss: { choice: 'none' } } });
    expect((await owner.call(taxRoutes.get, { params })).answers).toMatchObject({
      filing: { choice: 'blue' },
      loss: { choice: 'none' },
    });
  });

  it('must be complete before documents are generated', async () => {
    const owner = await createOwner(server, { plan: 'personal' });
    await owner.call(taxRoutes.saveAnswers, { params, body: { filing: { choice: 'white' } } });
    expect(await owner.callForError(taxRoutes.generate, { params })).toMatchObject({
      code: 'tax_interview_incomplete',
    });
  });
});

describe('generated files', () => {
  it('say that they are for keeping and copying from', async () => {
    const owner = await createInterviewedOwner();
    const taxReturn = await owner.call(taxRoutes.generate, { params });
    expect(await extractPdfText(await downloadFile(owner, taxReturn, 'statement'))).toContain(
      '控え・転記用です',
    );
  });

  it('omit the consumption tax return of an exempt person', async () => {
    const owner = await createInterviewedOwner({ consumption: { choice: 'exempt' } });
    const { files } = await owner.call(taxRoutes.generate, { params });
    expect(files.map(({ kind }) => kind)).toEqual(['income_return', 'statement']);
  });

  it('are not generated again while nothing has changed', async () => {
    const owner = await createInterviewedOwner();
    const first = await owner.call(taxRoutes.generateEtax, { params, body: SAMPLE_FILER });
    await owner.call(taxRoutes.generate, { params });
    expect(await owner.call(taxRoutes.generateEtax, { params, body: SAMPLE_FILER })).toEqual(first);
  });

  it.each([
    ['an expense in the year', (owner) => addExpense(owner, '2026-12-31'), 'ledger'],
    ['an expense in the next year', (owner) => addExpense(owner, '2027-01-01'), null],
    ['another answer', (owner) => answerInterview(owner, 2026, { filing: { choice: 'blue' } }), 'answers'],
  ])('after %s report the change', async (_, applyChange, expected) => {
    const owner = await createInterviewedOwner();
    await owner.call(taxRoutes.generate, { params });
    await applyChange(owner);
    expect((await owner.call(taxRoutes.get, { params })).changedSince).toBe(expected);
  });

  it('are kept after a new revision and a downgrade', async () => {
    const owner = await createInterviewedOwner();
    const first = await owner.call(taxRoutes.generate, { params });
    const expectedBytes = await downloadFile(owner, first, 'statement');
    await addExpense(owner, '2026-12-31');
    await owner.call(taxRoutes.generate, { params });
    await updateBusiness({ db: server.services.db, businessId: owner.businessId }, { plan: 'free' });
    expect((await downloadFile(owner, first, 'statement')).equals(expectedBytes)).toBe(true);
  });

  it('are not found by another business', async () => {
    const [owner, otherOwner] = [await createInterviewedOwner(), await createInterviewedOwner()];
    const { files } = await owner.call(taxRoutes.generate, { params });
    expect(
      await otherOwner.callForError(taxRoutes.file, { params: { ...params, id: files[0].id } }),
    ).toMatchObject({ status: 404 });
  });
});

describe('e-Tax export', () => {
  it("carries the sample courier's 2025 blue return to the yen", async () => {
    const answers = {
      filing: { choice: 'blue', wasFiledOnTime: true },
      deductions: { choice: 'entered', healthInsurance: 350_000, pension: 210_000 },
    };
    const owner = await createInterviewedOwner(answers, 2025);
    await seedCourierYear(owner, 2025);
    const taxReturn = await owner.call(taxRoutes.generateEtax, {
      params: { year: '2025' },
      body: SAMPLE_FILER,
    });
    const xml = (await downloadFile(owner, taxReturn, 'income_xtx')).toString();
    const expectedAmounts = {
      AMF00380: 1_991_460,
      ABB00300: 2_638_540,
      ABB00750: 61_100,
      AMG00310: 396_000,
      AMG00390: 989_340,
    };
    for (const [tag, amount] of Object.entries(expectedAmounts))
      expect(xml).toContain(`<${tag}>${amount}</${tag}>`);
  });

  it.each([
    ['a 12-digit My Number', { etaxUserNumber: '123456789012' }, 'etaxUserNumber'],
    ['a tax tribunal', { taxOfficeCode: '01041' }, 'taxOfficeCode'],
    ['a missing confirmation', { isConfirmed: false }, 'isConfirmed'],
  ])('refuses %s', async (_, fields, field) => {
    const owner = await createInterviewedOwner();
    const error = await owner.callForError(taxRoutes.generateEtax, {
      params,
      body: { ...SAMPLE_FILER, ...fields },
    });
    expect(error).toMatchObject({ status: 422, details: [{ field }] });
  });

  it('is refused for the estimated year', async () => {
    const owner = await createInterviewedOwner({}, 2027);
    const error = await owner.callForError(taxRoutes.generateEtax, {
      params: { year: '2027' },
      body: SAMPLE_FILER,
    });
    expect(error.code).toBe('tax_etax_unavailable');
  });

  it('is refused while an assumed general method gives a refund', async () => {
    const owner = await createInterviewedOwner({
      consumption: { choice: 'unknown', baseSalesOverLimit: 'yes' },
    });
    await addExpense(owner, '2026-05-05');
    expect((await owner.callForError(taxRoutes.generateEtax, { params, body: SAMPLE_FILER })).code).toBe(
      'tax_method_unconfirmed',
    );
  });
});
