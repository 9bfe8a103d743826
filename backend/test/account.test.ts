import { createUser } from '@hakobicho/dev/actors';
import { createApiStandIns } from '@hakobicho/dev/apiStandIns';
import { seedSampleData } from '@hakobicho/dev/sample/index';
import { accountRoutes } from '@hakobicho/domain/contract/account';
import { authRoutes } from '@hakobicho/domain/contract/auth';
import { addMilliseconds, MINUTE_MS } from '@hakobicho/domain/dates';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { users } from '../src/models/accounts';
import { contracts } from '../src/models/contracts';
import { rollCalls } from '../src/models/dutyRecords';
import { invoices } from '../src/models/invoices';
import { payees } from '../src/models/payees';
import { readBusinessTables } from '../src/repositories/accountExport';
import { startTestServer } from './support/server';

const server = await startTestServer({ overrides: createApiStandIns() });
const { db, files } = server.services;
const {
  owner,
  freeOwner,
  drivers: [driver],
} = await seedSampleData(server);

async function downloadArchive(actor) {
  const { path } = await actor.call(accountRoutes.createExportLink);
  return unzipSync(new Uint8Array(await (await fetch(server.url + path)).arrayBuffer()));
}

const parseJson = (bytes) => JSON.parse(strFromU8(bytes));
const deleteAccount = (actor) =>
  actor.call(accountRoutes.deleteAccount, { body: { email: actor.user.email } });

describe('signing out other devices', () => {
  it('revokes every token except the current one', async () => {
    const lostPhone = await createUser(server);
    const currentPhone = await createUser(server, { email: lostPhone.user.email });
    await currentPhone.call(accountRoutes.signOutOtherDevices);
    expect((await lostPhone.send(authRoutes.me)).status).toBe(401);
    expect((await currentPhone.send(authRoutes.me)).status).toBe(200);
  });
});

describe('an owner’s export', async () => {
  const archive = await downloadArchive(owner);
  const readTable = (name) => parseJson(archive[`businesses/${owner.businessId}/${name}.json`]);

  it('contains every invoice', async () => {
    expect(readTable('invoices')).toHaveLength(
      await db.$count(invoices, eq(invoices.businessId, owner.businessId)),
    );
  });

  it('contains the stored PDFs', async () => {
    const path = readTable('invoices').find((invoice) => invoice.pdf_path).pdf_path;
    expect((await files.read(path)).equals(archive[`files/${path}`])).toBe(true);
  });

  it('contains no invitation token', () => {
    expect(readTable('invitations')[0]).not.toHaveProperty('token');
  });

  it('contains no directory of another business', () => {
    expect(
      Object.keys(archive).filter((name) => name.startsWith(`businesses/${freeOwner.businessId}`)),
    ).toEqual([]);
  });
});

describe('a driver’s export', async () => {
  const archive = await downloadArchive(driver);

  it('contains only that driver’s roll-calls', () => {
    const driverIds = parseJson(archive['personal/roll_calls.json']).map((row) => row.driver_user_id);
    expect(new Set(driverIds)).toEqual(new Set([driver.user.id]));
  });

  it('contains no billed amount', () => {
    expect(parseJson(archive['personal/work_records.json'])[0]).not.toHaveProperty('bill_amount');
  });

  it('contains none of the operator’s tables', () => {
    expect(Object.keys(archive).filter((name) => name.startsWith(`businesses/${owner.businessId}`))).toEqual(
      [],
    );
  });
});

describe('an export link', () => {
  it('expires after five minutes', async () => {
    const { path } = await owner.call(accountRoutes.createExportLink);
    server.setTime(addMilliseconds(new Date(), 6 * MINUTE_MS));
    expect((await fetch(server.url + path)).status).toBe(404);
  });

  it('is rejected when its expiry is changed', async () => {
    const { path } = await owner.call(accountRoutes.createExportLink);
    expect((await fetch(server.url + path.replace('expires=', 'expires=9'))).status).toBe(404);
  });
});

describe('account deletion', () => {
  it('requires the account’s own address', async () => {
    const error = await owner.callForError(accountRoutes.deleteAccount, {
      body: { email: driver.user.email },
    });
    expect(error.details).toEqual([{ field: 'email', problem: 'not_own_email' }]);
  });
});

describe('deleting a driver’s account', () => {
  let rollCallsBefore;
  beforeAll(async () => {
    rollCallsBefore = await db.select().from(rollCalls);
    await deleteAccount(driver);
  });

  it('revokes the session', async () => {
    expect((await driver.send(authRoutes.me)).status).toBe(401);
  });

  it('leaves the operator’s roll-calls unchanged', async () => {
    expect(await db.select().from(rollCalls)).toEqual(rollCallsBefore);
  });

  it('deletes the bank account', async () => {
    expect(await db.select().from(payees).where(eq(payees.userId, driver.user.id))).toMatchObject([
      { bankAccount: null },
    ]);
  });

  it('frees the address for an account without memberships', async () => {
    const newUser = await createUser(server, { email: driver.user.email });
    expect((await newUser.call(authRoutes.me)).memberships).toEqual([]);
  });
});

describe('deleting an owner’s account', () => {
  beforeAll(() => deleteAccount(owner));

  it('deletes the user', async () => {
    expect(await db.$count(users, eq(users.id, owner.user.id))).toBe(0);
  });

  it('deletes every record except signed contracts', async () => {
    const nonEmptyTables = [];
    for await (const { name, rows } of readBusinessTables({ db, businessId: owner.businessId })) {
      if (rows.length > 0) nonEmptyTables.push(name);
    }
    expect(nonEmptyTables).toEqual(['contracts']);
  });

  it('deletes the files of the business', async () => {
    expect(await files.list(owner.businessId)).toEqual([]);
  });

  it('keeps the PDF of a signed contract', async () => {
    const [contract] = await db.select().from(contracts).where(eq(contracts.businessId, owner.businessId));
    expect((await files.read(contract.pdfPath)).subarray(0, 4).toString()).toBe('%PDF');
  });
});
