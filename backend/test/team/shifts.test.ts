import { randomUUID } from 'node:crypto';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { getJstDay, getJstTime, toInstant } from '@hakobicho/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { listNotifications } from '../support/notifications';
import { startTestServer } from '../support/server';
import { buildShiftBody, createShift, createTeam } from './support';

const MONDAY = '2027-03-01';

const server = await startTestServer();
let owner, driver, otherDriver;
beforeEach(async () => {
  server.setTime(toInstant('2027-02-20'));
  ({ owner, driver, otherDriver } = await createTeam(server));
});

const listMarch = (actor = owner) => actor.call(shiftRoutes.listMonth, { query: { month: '2027-03' } });
const listMarchDays = async () => (await listMarch()).map(({ start }) => getJstDay(start).slice(8));
const createSeries = () => createShift(owner, driver, MONDAY, { repeatUntil: '2027-03-15' });
const updateShift = (id, body, scope?) =>
  owner.call(shiftRoutes.update, { params: { id }, query: { scope }, body });
const declineShift = (id, reason = '') =>
  driver.call(shiftRoutes.decline, { params: { id }, body: { reason } });

describe('creating', () => {
  it('repeats weekly up to and including the last day', async () => {
    await createSeries();
    expect(await listMarchDays()).toEqual(['01', '08', '15']);
  });

  it('repeats on the given weekdays', async () => {
    await createShift(owner, driver, MONDAY, { repeatUntil: '2027-03-10', repeatWeekdays: [1, 3, 5] });
    expect(await listMarchDays()).toEqual(['01', '03', '05', '08', '10']);
  });

  it('skips the first day when its weekday is not chosen', async () => {
    await createShift(owner, driver, MONDAY, { repeatUntil: '2027-03-10', repeatWeekdays: [3] });
    expect(await listMarchDays()).toEqual(['03', '10']);
  });

  it('ignores the weekdays without a last day', async () => {
    await createShift(owner, driver, MONDAY, { repeatWeekdays: [3] });
    expect(await listMarchDays()).toEqual(['01']);
  });

  it('creates a series once when the request is repeated with its id', async () => {
    const overrides = { id: randomUUID(), repeatUntil: '2027-03-08' };
    await createShift(owner, driver, MONDAY, overrides);
    await createShift(owner, driver, MONDAY, overrides);
    expect(await listMarchDays()).toEqual(['01', '08']);
  });

  it('notifies the driver once for a whole series', async () => {
    const { id } = await createSeries();
    expect(await listNotifications(driver)).toMatchObject([
      { type: 'shift_assigned', targetRoute: 'ShiftDetail', targetId: id },
    ]);
  });

  it('sends no notification for a shift in the past', async () => {
    await createShift(owner, driver, '2027-02-01');
    expect(await listNotifications(driver)).toEqual([]);
  });

  it.each([
    [{ end: toInstant(MONDAY, '08:00') }, 'shift_ends_before_start'],
    [{ end: toInstant('2027-03-02', '08:01') }, 'shift_too_long'],
    [{ repeatUntil: '2027-02-28' }, 'shift_repeat_out_of_range'],
    [{ repeatUntil: '2028-03-02' }, 'shift_repeat_out_of_range'],
    [{ repeatUntil: '2027-03-02', repeatWeekdays: [3] }, 'shift_repeat_empty'],
  ])('refuses %o with %s', async (overrides, problem) => {
    const body = { ...buildShiftBody(driver, MONDAY), ...overrides };
    expect((await owner.callForError(shiftRoutes.create, { body })).details).toMatchObject([{ problem }]);
  });

  it("refuses another business's driver", async () => {
    const body = buildShiftBody((await createTeam(server)).driver, MONDAY);
    expect(await owner.callForError(shiftRoutes.create, { body })).toMatchObject({ status: 404 });
  });
});

describe('listing', () => {
  it('assigns a shift to the month of its start in Japan', async () => {
    await owner.call(shiftRoutes.create, { body: buildShiftBody(driver, '2027-02-28', '23:59', '06:00') });
    await owner.call(shiftRoutes.create, { body: buildShiftBody(driver, '2027-03-01', '00:00') });
    await owner.call(shiftRoutes.create, { body: buildShiftBody(driver, '2027-04-01', '00:00') });
    expect(await listMarchDays()).toEqual(['01']);
  });

  it('includes both ends of a day range', async () => {
    await createSeries();
    const { items } = await owner.call(shiftRoutes.list, { query: { from: '2027-03-08', to: '2027-03-15' } });
    expect(items.map(({ start }) => getJstDay(start))).toEqual(['2027-03-08', '2027-03-15']);
  });

  it('shows a driver only their own shifts', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await createShift(owner, otherDriver, MONDAY);
    expect(await listMarch(driver)).toMatchObject([{ id }]);
  });

  it('starts the upcoming shifts from yesterday', async () => {
    await createSeries();
    server.setTime(toInstant('2027-03-09', '23:00'));
    const shifts = await driver.call(shiftRoutes.listUpcoming);
    expect(shifts.map(({ start }) => getJstDay(start))).toEqual(['2027-03-08', '2027-03-15']);
  });
});

describe('editing', () => {
  it.each([
    ['single', ['08:00', '09:30', '08:00']],
    ['following', ['08:00', '09:30', '09:30']],
  ])('the second shift of a series with scope %s gives the start times %o', async (scope, expectedTimes) => {
    await createSeries();
    const [, second] = await listMarch();
    await updateShift(second.id, buildShiftBody(driver, '2027-03-08', '09:30'), scope);
    expect((await listMarch()).map(({ start }) => getJstTime(start))).toEqual(expectedTimes);
  });

  it('moves the following shifts by the same number of days', async () => {
    const { id } = await createSeries();
    await updateShift(id, buildShiftBody(driver, '2027-03-03'), 'following');
    expect(await listMarchDays()).toEqual(['03', '10', '17']);
  });

  it('notifies the driver of a new time', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await updateShift(id, buildShiftBody(driver, MONDAY, '09:00'));
    expect((await listNotifications(driver))[0]).toMatchObject({ type: 'shift_changed', targetId: id });
  });

  it('sends no notification when nothing changed', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await updateShift(id, buildShiftBody(driver, MONDAY));
    expect(await listNotifications(driver)).toMatchObject([{ type: 'shift_assigned' }]);
  });

  it('notifies both drivers of a reassignment', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await updateShift(id, buildShiftBody(otherDriver, MONDAY));
    expect((await listNotifications(driver))[0].type).toBe('shift_cancelled');
    expect((await listNotifications(otherDriver))[0].type).toBe('shift_assigned');
  });
});

describe('deleting', () => {
  it.each([
    ['single', ['01', '15']],
    ['following', ['01']],
  ])('the second shift of a series with scope %s leaves the days %o', async (scope, expectedDays) => {
    await createSeries();
    const [, second] = await listMarch();
    await owner.call(shiftRoutes.remove, { params: { id: second.id }, query: { scope } });
    expect(await listMarchDays()).toEqual(expectedDays);
  });

  it('notifies the driver', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await owner.call(shiftRoutes.remove, { params: { id } });
    expect((await listNotifications(driver))[0]).toMatchObject({
      type: 'shift_cancelled',
      targetRoute: 'Shifts',
    });
  });
});

describe('the overlap check', () => {
  const findOverlaps = (body) => owner.call(shiftRoutes.findOverlaps, { body });

  it("finds the previous day's overnight shift", async () => {
    const { id } = await owner.call(shiftRoutes.create, {
      body: buildShiftBody(driver, '2027-02-28', '22:00', '08:30'),
    });
    expect(await findOverlaps(buildShiftBody(driver, MONDAY))).toMatchObject([{ id }]);
  });

  it('finds a shift that only a later repeat overlaps', async () => {
    const { id } = await createShift(owner, driver, '2027-03-15');
    expect(
      await findOverlaps({ ...buildShiftBody(driver, MONDAY), repeatUntil: '2027-03-31' }),
    ).toMatchObject([{ id }]);
  });

  it('ignores a back-to-back shift', async () => {
    await createShift(owner, driver, MONDAY);
    expect(await findOverlaps(buildShiftBody(driver, MONDAY, '18:00', '21:00'))).toEqual([]);
  });

  it("ignores another driver's shift", async () => {
    await createShift(owner, otherDriver, MONDAY);
    expect(await findOverlaps(buildShiftBody(driver, MONDAY))).toEqual([]);
  });

  it('ignores a declined shift', async () => {
    await declineShift((await createShift(owner, driver, MONDAY)).id);
    expect(await findOverlaps(buildShiftBody(driver, MONDAY))).toEqual([]);
  });

  it('ignores the shifts being edited', async () => {
    const { id } = await createSeries();
    expect(
      await findOverlaps({ ...buildShiftBody(driver, MONDAY, '09:00'), id, scope: 'following' }),
    ).toEqual([]);
  });
});

describe('declining', () => {
  it('stores the reason', async () => {
    await declineShift((await createShift(owner, driver, MONDAY)).id, '通院のため');
    expect(await listMarch()).toMatchObject([
      { declinedAt: toInstant('2027-02-20'), declineReason: '通院のため' },
    ]);
  });

  it('notifies the operator once when repeated', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await declineShift(id);
    await declineShift(id);
    expect(await listNotifications(owner)).toMatchObject([{ type: 'shift_declined', targetId: id }]);
  });

  it('is cleared by assigning the shift to someone else', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await declineShift(id, '通院のため');
    expect(await updateShift(id, buildShiftBody(otherDriver, MONDAY))).toMatchObject({
      declinedAt: null,
      declineReason: '',
    });
  });

  it('survives a new time for the whole series', async () => {
    const { id } = await createSeries();
    await declineShift((await listMarch())[1].id);
    await updateShift(id, buildShiftBody(driver, MONDAY, '09:00'), 'following');
    expect((await listMarch())[1].declinedAt).not.toBeNull();
  });

  it('is cleared by offering other times on the same day', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await declineShift(id, '午後は別の仕事があります');
    expect((await updateShift(id, buildShiftBody(driver, MONDAY, '08:00', '12:00'))).declinedAt).toBeNull();
  });

  it('stops notifications of changes to the note', async () => {
    const { id } = await createShift(owner, driver, MONDAY);
    await declineShift(id);
    await updateShift(id, { ...buildShiftBody(driver, MONDAY), note: '代わりを探す' });
    expect(await listNotifications(driver)).toMatchObject([{ type: 'shift_assigned' }]);
  });

  it('is refused once the shift has ended', async () => {
    const { id, end } = await createShift(owner, driver, MONDAY);
    server.setTime(end);
    expect(await driver.callForError(shiftRoutes.decline, { params: { id }, body: {} })).toMatchObject({
      code: 'shift_ended',
    });
  });

  it("is refused for another driver's shift", async () => {
    const { id } = await createShift(owner, otherDriver, MONDAY);
    expect(await driver.callForError(shiftRoutes.decline, { params: { id }, body: {} })).toMatchObject({
      status: 404,
    });
  });
});
