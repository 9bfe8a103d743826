import { randomUUID } from 'node:crypto';
import { accidentRoutes } from '@hakobicho/domain/contract/safety/accidents';
import { auditExportRoutes } from '@hakobicho/domain/contract/safety/auditExports';
import { driverRegisterRoutes } from '@hakobicho/domain/contract/safety/driverRegisters';
import { rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { safetyManagerRoutes } from '@hakobicho/domain/contract/safety/safetyManagers';
import { addMilliseconds, DAY_MS, HOUR_MS, toInstant } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { rollCalls } from '../src/models/dutyRecords';
import { auditJobRepository } from '../src/repositories/auditExportJobs';
import { buildBulkInsert } from '../src/repositories/bulkInsert';
import { deleteExpiredAuditJobs } from '../src/services/safety/auditJobs';
import { extractPdfText } from './support/pdf';
import {
  createInspection,
  createRollCall,
  createTrip,
  createVanDriver,
  createVanOwner,
  DAY,
  PLATE,
} from './support/safety';
import { startTestServer } from './support/server';

const server = await startTestServer();
const REQUEST = { type: 'roll_call', from: '2026-11-01', to: '2026-12-31', format: 'csv' };
const RARE_TEXT = '𠮷田髙﨑㈱ﾔﾏﾓﾄ#strong[x]ﾔﾏﾀﾞ';

let owner;
beforeEach(async () => {
  owner = await createVanOwner(server);
});

const downloadBytes = async (query = {}, actor = owner) =>
  Buffer.from((await actor.call(auditExportRoutes.download, { query: { ...REQUEST, ...query } })).bytes);

async function downloadText(query, actor = owner) {
  const bytes = await downloadBytes(query, actor);
  return query.format === 'pdf' ? extractPdfText(bytes) : bytes.toString().replaceAll(' ', '');
}

/** More than one part holds, over two months, each with its own instructions. */
async function createManyRollCalls(recordCount) {
  const template = await createRollCall(owner);
  const rows = Array.from({ length: recordCount }, (_, index) => {
    const date = index % 2 ? '2026-11-30' : '2026-12-01';
    return { ...template, id: randomUUID(), date, at: toInstant(date, '08:00'), instructions: `[${index}]` };
  });
  const { db } = server.services;
  await db.execute(buildBulkInsert({ db, businessId: owner.businessId }, rollCalls, rows));
}

const CREATE_BY_TYPE = {
  roll_call: () => createRollCall(owner, { instructions: RARE_TEXT }),
  inspection: () => createInspection(owner, { defects: { tires: RARE_TEXT } }),
  trip: () => createTrip(owner, { siteWork: [{ date: DAY, place: RARE_TEXT }] }),
  safety_manager: () =>
    owner.call(safetyManagerRoutes.create, { body: { name: RARE_TEXT, appointedOn: '2025-04-01' } }),
  driver_register: () => owner.call(driverRegisterRoutes.create, { body: { name: RARE_TEXT } }),
  accident: () =>
    owner.call(accidentRoutes.create, {
      body: {
        driverName: '山田',
        plate: PLATE,
        occurredAt: toInstant(DAY),
        place: '大井町',
        summary: RARE_TEXT,
      },
    }),
};

describe.each(['csv', 'pdf'])('an export as %s', (format) => {
  it.each(Object.keys(CREATE_BY_TYPE))('prints the text of a %s as it was typed', async (type) => {
    await CREATE_BY_TYPE[type]();
    expect(await downloadText({ type, format })).toContain(RARE_TEXT);
  });

  it('shows the old and the new value of a correction', async () => {
    const rollCall = await createRollCall(owner, { alcoholMgL: 0.2 });
    await owner.call(rollCallRoutes.update, {
      params: { id: rollCall.id },
      body: { ...rollCall, alcoholMgL: 0 },
    });
    expect(await downloadText({ format })).toContain('測定値（mg/L）「0.20」→「0.00」');
  });

  it('shows a deleted positive reading with the reason', async () => {
    const { id } = await createRollCall(owner, { alcoholMgL: 0.23 });
    await owner.call(rollCallRoutes.remove, { params: { id }, query: { reason: '二重入力' } });
    expect(await downloadText({ format })).toMatch(/0\.23.*削除済み.*二重入力/);
  });

  it('marks a late entry', async () => {
    await createRollCall(owner);
    expect(await downloadText({ format })).toContain('事後入力');
  });

  it.each(['roll_call', 'inspection', 'trip'])('marks a %s that was entered the day before', async (type) => {
    server.setTime(toInstant('2026-12-09', '12:00'));
    await CREATE_BY_TYPE[type]();
    expect(await downloadText({ type, format })).toContain('事前入力');
  });

  it('holds each record of a long export exactly once', async () => {
    await createManyRollCalls(2002);
    const markers = (await downloadText({ format })).match(/\[\d+\]/g);
    expect([markers.length, new Set(markers).size]).toEqual([2002, 2002]);
  });
});

it('starts a CSV with the byte order mark that Japanese Excel needs', async () => {
  expect([...(await downloadBytes()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'])(
  'keeps %s from running as a formula',
  async (instructions) => {
    await createRollCall(owner, { instructions });
    expect(await downloadText({})).toContain(`,'${instructions},`);
  },
);

it('bounds the period by days in Japan', async () => {
  await createRollCall(owner, { at: '2026-12-31T23:59:00+09:00', instructions: '大晦日' });
  await createRollCall(owner, { at: '2027-01-01T00:00:00+09:00', instructions: '元日' });
  expect((await downloadText({})).match(/大晦日|元日/g)).toEqual(['大晦日']);
});

it('says so in the PDF when the period has no records', async () => {
  expect(await downloadText({ format: 'pdf' })).toContain('記録はありません');
});

it.each([
  { officeNames: ['品川営業所'], expected: ['営業所:品川営業所'] },
  { officeNames: ['品川営業所', '足立営業所'], expected: null },
])('heads a form with $expected when the managers serve $officeNames', async ({ officeNames, expected }) => {
  for (const officeName of officeNames)
    await owner.call(safetyManagerRoutes.create, { body: { name: '山田', officeName, appointedOn: DAY } });
  expect((await downloadText({ format: 'pdf' })).match(/営業所:..営業所/g)).toEqual(expected);
});

describe('a driver', () => {
  it("cannot export another driver's records", async () => {
    const { id } = await createRollCall(owner);
    expect(
      await downloadText({ driverUserId: owner.user.id }, await createVanDriver(server, owner)),
    ).not.toContain(id);
  });

  it.each(['safety_manager', 'driver_register', 'accident'])('cannot export %s', async (type) => {
    const driver = await createVanDriver(server, owner);
    expect(
      await driver.callForError(auditExportRoutes.download, { query: { ...REQUEST, type } }),
    ).toMatchObject({ status: 403 });
  });
});

describe('an export job', () => {
  const getJob = (id) => owner.call(auditExportRoutes.getJob, { params: { id } });

  async function runJob() {
    const { id } = await owner.call(auditExportRoutes.startJob, { body: REQUEST });
    await expect.poll(() => getJob(id), { timeout: 30_000 }).toMatchObject({ status: 'done' });
    return getJob(id);
  }

  it('delivers the same file in chunks', async () => {
    await createManyRollCalls(3000);
    const { id, chunkCount } = await runJob();
    const chunks = await Promise.all(
      [0, 1].map((chunkIndex) =>
        owner.call(auditExportRoutes.getJobFile, { params: { id }, query: { chunkIndex } }),
      ),
    );
    expect(chunkCount).toBe(2);
    expect(Buffer.concat(chunks.map(({ bytes }) => bytes)).equals(await downloadBytes())).toBe(true);
  });

  it("hides its file from the business's other members", async () => {
    const { id } = await runJob();
    const driver = await createVanDriver(server, owner);
    expect(await driver.callForError(auditExportRoutes.getJobFile, { params: { id } })).toMatchObject({
      status: 404,
    });
  });

  it('reads as failed once its API instance has stopped reporting', async () => {
    const values = {
      userId: owner.user.id,
      recordCount: 1,
      updatedAt: addMilliseconds(new Date(), -HOUR_MS),
    };
    const { id } = await auditJobRepository.insert(
      { db: server.services.db, businessId: owner.businessId },
      values,
    );
    expect(await getJob(id)).toMatchObject({ status: 'failed' });
  });

  it('is deleted after a day', async () => {
    const { id } = await runJob();
    server.setTime(addMilliseconds(new Date(), DAY_MS + HOUR_MS));
    await deleteExpiredAuditJobs(server.services);
    expect(await owner.callForError(auditExportRoutes.getJobFile, { params: { id } })).toMatchObject({
      status: 404,
    });
  });
});
