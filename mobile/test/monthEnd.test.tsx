import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { createBusinessApi } from './support/businessApi';
import { fillField, pressButton, renderApp } from './support/renderApp';

function createDriverApi() {
  const backend = createBusinessApi({ role: 'driver', plan: 'team' });
  const assignment = { id: randomUUID(), name: '企業配', unit: 'hour', archivedAt: null };
  backend.assignments.set(assignment.id, assignment);
  const record = {
    id: randomUUID(),
    driverUserId: backend.account.id,
    assignmentId: assignment.id,
    date: '2026-12-10',
    deliveries: 0,
    hours: 8,
    runs: 1,
    tolls: 0,
    note: '',
    isLocked: true,
  };
  backend.workRecords.set(record.id, record);
  return { ...backend, record };
}

it("requires the quantity that the assignment's unit prices", async () => {
  await renderApp('work-records/edit', createDriverApi());
  await fillField('配達個数', '40');
  await pressButton('保存');
  expect(await screen.findByText('入力してください')).toBeOnTheScreen();
});

it("requires a choice among several assignments on a driver's first entry", async () => {
  const backend = createDriverApi();
  const charter = { id: randomUUID(), name: 'チャーター', unit: 'day', archivedAt: null };
  backend.assignments.set(charter.id, charter);
  await renderApp('work-records/edit', backend);
  await fillField('稼働時間', '8');
  await pressButton('保存');
  expect(await screen.findByText('入力してください')).toBeOnTheScreen();
});

it("lists the work of a statement's period across two months", async () => {
  await renderApp('work-records?from=2026-11-21&to=2026-12-20', createDriverApi());
  expect(await screen.findByText('12月10日（木）')).toBeOnTheScreen();
});

it('warns when the day already has a record for the assignment', async () => {
  await renderApp('work-records/edit?date=2026-12-10', createDriverApi());
  expect(await screen.findByText(/すでに入力されています/)).toBeOnTheScreen();
});

it('opens billed work without a save button', async () => {
  const backend = createDriverApi();
  await renderApp(`work-records/edit/${backend.record.id}`, backend);
  await screen.findByText(/締め済みのため変更できません/);
  expect(screen.queryByRole('button', { name: '保存' })).toBeNull();
});

it('saves a registration number without a bank account', async () => {
  const backend = createDriverApi();
  await renderApp('driver/bank-account', backend);
  await fillField('インボイス登録番号', 'T7123456789012');
  await pressButton('保存');
  await waitFor(() =>
    expect(backend.payee).toMatchObject({ invoiceRegNo: 'T7123456789012', bankAccount: null }),
  );
});

it('reports an account holder written in kanji', async () => {
  await renderApp('driver/bank-account', createDriverApi());
  await fillField('口座名義（カナ）', '佐藤 健');
  await pressButton('保存');
  expect(await screen.findByText(/カナ・英数字で入力してください/)).toBeOnTheScreen();
});

it('warns of pay terms that exceed 60 days', async () => {
  const backend = createBusinessApi({ plan: 'team' });
  backend.payee.paymentMonths = 2;
  await renderApp(`payees/${randomUUID()}/terms`, backend);
  expect(await screen.findByText(/60日を超えます/)).toBeOnTheScreen();
});
