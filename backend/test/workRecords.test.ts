import { createDriver, createOwner } from '@hakobicho/dev/actors';
import { historyRoutes } from '@hakobicho/domain/contract/history';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { workRecordRoutes as routes } from '@hakobicho/domain/contract/monthEnd/workRecords';
import { beforeEach, describe, expect, it } from 'vitest';
import { markMemberRemoved } from '../src/repositories/memberships';
import {
  closeMonth,
  createAssignment,
  createCarrier,
  createWork,
  draftMonth,
  selectById,
} from './support/monthEnd';
import { startTestServer } from './support/server';

const server = await startTestServer();
let owner, driver, client, assignment;
beforeEach(async () => {
  server.setTime('2027-01-08T01:00:00Z');
  ({ owner, driver, client, assignment } = await createCarrier(server));
});

describe('a work record', () => {
  it('saves without an assignment on the free plan', async () => {
    const soloOwner = await createOwner(server);
    const body = { date: '2027-01-07', deliveries: 120, hours: 8.25, note: '雨' };
    expect(await soloOwner.call(routes.create, { body })).toMatchObject({
      ...body,
      driverUserId: soloOwner.user.id,
    });
  });

  it('keeps its driver when the admin edits it', async () => {
    const record = await createWork(driver, assignment);
    const updated = await owner.call(routes.update, { ...selectById(record), body: { date: record.date } });
    expect(updated.driverUserId).toBe(driver.user.id);
  });

  it('stays in the history after deletion', async () => {
    await driver.call(routes.remove, selectById(await createWork(driver, assignment)));
    expect((await owner.call(historyRoutes.list)).items).toMatchObject([
      { recordType: 'work_record', action: 'deleted' },
    ]);
  });
});

describe('the admin', () => {
  it("is offered each member's last assignment", async () => {
    const charter = await createAssignment(owner, client, { name: 'チャーター' });
    await createWork(driver, assignment);
    await createWork(owner, charter);
    expect((await owner.call(routes.options)).lastAssignmentIds).toEqual({
      [driver.user.id]: assignment.id,
      [owner.user.id]: charter.id,
    });
  });
});

describe('a driver', () => {
  it("cannot create a record in another member's name", async () => {
    const body = { date: '2027-01-07', driverUserId: owner.user.id };
    expect(await driver.callForError(routes.create, { body })).toMatchObject({ code: 'forbidden' });
  });

  it("cannot list another driver's records", async () => {
    const colleague = await createDriver(server, owner);
    await createWork(colleague, assignment);
    expect((await driver.call(routes.list, { query: { driverUserId: colleague.user.id } })).items).toEqual(
      [],
    );
  });

  it.each(['get', 'remove'])("gets 404 from %s on another member's record", async (action) => {
    const record = await createWork(owner, assignment);
    expect(await driver.callForError(routes[action], selectById(record))).toMatchObject({ status: 404 });
  });

  it("cannot read another member's record by repeating its id", async () => {
    const { id, date } = await createWork(owner, assignment);
    expect(await driver.callForError(routes.create, { body: { id, date } })).toMatchObject({ status: 404 });
  });

  it('receives no rate with the assignments', async () => {
    const { assignments } = await driver.call(routes.options);
    expect(assignments).toEqual([{ id: assignment.id, name: '宅配', unit: 'parcel', archivedAt: null }]);
  });

  it('receives no billed amount with a billed record', async () => {
    const record = await createWork(driver, assignment);
    await closeMonth(owner);
    expect(await driver.call(routes.get, selectById(record))).toEqual({ ...record, isLocked: true });
  });

  it('is offered the assignment used last', async () => {
    const charter = await createAssignment(owner, client, { name: 'チャーター' });
    await createWork(driver, assignment);
    await createWork(driver, charter);
    expect((await driver.call(routes.options)).lastAssignmentIds).toEqual({ [driver.user.id]: charter.id });
  });

  it("does not receive another member's last assignment", async () => {
    await createWork(owner, assignment);
    expect((await driver.call(routes.options)).lastAssignmentIds).toEqual({});
  });

  it('still reads their records after removal', async () => {
    await createWork(driver, assignment);
    await markMemberRemoved(
      { db: server.services.db, businessId: owner.businessId },
      driver.user.id,
      '2027-01-01T00:00:00Z',
    );
    expect((await driver.call(routes.list)).items).toHaveLength(1);
  });
});

describe('an assignment', () => {
  it('refuses two rates with one start date', async () => {
    const body = { ...assignment, rates: [assignment.rates[0], assignment.rates[0]] };
    const { details } = await owner.callForError(assignmentRoutes.update, {
      ...selectById(assignment),
      body,
    });
    expect(details).toEqual([{ field: 'rates', problem: 'rate_date_repeated' }]);
  });

  it('keeps its unit once its work is billed', async () => {
    await createWork(driver, assignment);
    await draftMonth(owner);
    const body = { ...assignment, unit: 'day' };
    const { details } = await owner.callForError(assignmentRoutes.update, {
      ...selectById(assignment),
      body,
    });
    expect(details).toEqual([{ field: 'unit', problem: 'assignment_in_use' }]);
  });

  it('is archived instead of deleted when it has work', async () => {
    await createWork(driver, assignment);
    await owner.call(assignmentRoutes.remove, selectById(assignment));
    expect((await owner.call(assignmentRoutes.get, selectById(assignment))).archivedAt).not.toBeNull();
  });
});
