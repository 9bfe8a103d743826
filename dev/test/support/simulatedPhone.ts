import { randomUUID } from 'node:crypto';
import { buildInspection, buildRollCall, buildTrip, UNDER_WAY } from '@hakobicho/backend/test/support/safety';
import { sortBy } from '@hakobicho/domain/collections';
import { syncRoutes } from '@hakobicho/domain/contract/safety/sync';
import { addMilliseconds, getJstDay, HOUR_MS, MINUTE_MS } from '@hakobicho/domain/dates';
import { OfflineQueue } from '@hakobicho/mobile/src/services/offlineQueue/OfflineQueue';
import { createApiClient } from '../../apiClient';
import { createMemoryStorage } from '../../memoryStorage';

export const FAULTS = [
  'none',
  'lostRequest',
  'delayedRequest',
  'lostReply',
  'status500',
  'status401',
  'restartInFlight',
  'userChangeInFlight',
];

/** A roll-call and an inspection take their time from the item's `enteredAt`. */
const RECORD_BUILDERS = {
  roll_call: (actor) => buildRollCall(actor, { at: null }),
  inspection: (actor, time) => buildInspection(actor, { date: getJstDay(time) }),
  trip: (actor, time) => buildTrip(actor, { startAt: time, ...UNDER_WAY }),
  work_record: (_, time) => ({ date: getJstDay(time), note: time }),
};
export const RECORD_TYPES = Object.keys(RECORD_BUILDERS);

const isFulfilled = async (promise) => (await Promise.allSettled([promise]))[0].status === 'fulfilled';

/** Runs the app's queue against the real API, over faulty storage and a faulty network. */
export class SimulatedPhone {
  readonly storage = createMemoryStorage();
  /** What the app told its users it had saved. */
  private readonly savedRecords = [];
  private readonly delayedRequests = [];
  private time = '2027-01-08T00:00:00.000Z';
  private userIndex = 0;
  private fault = 'none';
  private isNextWriteFailing = false;
  private queue: OfflineQueue;

  constructor(
    private readonly api,
    private readonly users,
  ) {
    this.restartApp();
  }

  private get actor() {
    return this.users[this.userIndex];
  }

  restartApp() {
    const withFailure = (write) => async (values) => {
      if (!this.isNextWriteFailing) return write(values);
      this.isNextWriteFailing = false;
      throw new Error('Storage is full');
    };
    const { multiSet, multiRemove } = this.storage;
    this.queue = new OfflineQueue({
      storage: { ...this.storage, multiSet: withFailure(multiSet), multiRemove: withFailure(multiRemove) },
      getUserId: () => this.actor.user.id,
      sendItems: (businessId, items) => this.sendItems(businessId, items),
    });
  }

  switchUser() {
    this.userIndex = (this.userIndex + 1) % this.users.length;
  }

  jumpClock(minuteCount: number) {
    this.time = addMilliseconds(this.time, minuteCount * MINUTE_MS);
  }

  failNextWrite() {
    this.isNextWriteFailing = true;
  }

  async createRecord(type: string) {
    const { actor, time } = this;
    const id = randomUUID();
    // With no driver named, the server attributes the record to whoever sends it.
    const record = { ...RECORD_BUILDERS[type](actor, time), driverUserId: undefined };
    if (await this.tryAddItem({ id, type, record }))
      this.savedRecords.push({
        id,
        type,
        businessId: actor.businessId,
        userId: actor.user.id,
        time,
        endKm: null,
      });
  }

  /** Each update has a new `endKm`, so one that is applied out of order or twice is detected. */
  async updateLatestTrip() {
    const trip = this.savedRecords.findLast(
      ({ type, userId }) => type === 'trip' && userId === this.actor.user.id,
    );
    if (!trip) return this.createRecord('trip');
    const record = { endAt: addMilliseconds(trip.time, HOUR_MS), endKm: (trip.endKm ?? 48_200) + 1 };
    if (await this.tryAddItem({ id: randomUUID(), type: 'trip', recordId: trip.id, record }))
      trip.endKm = record.endKm;
  }

  async syncWithFault(fault: string) {
    this.fault = fault;
    await isFulfilled(this.queue.syncItems());
  }

  /** Ends the faults. Delayed requests arrive last, after the changes that followed them. */
  async syncEveryUser() {
    this.fault = 'none';
    this.isNextWriteFailing = false;
    for (const index of this.users.keys()) {
      this.userIndex = index;
      await this.queue.syncItems();
    }
    for (const sendRequest of this.delayedRequests) await sendRequest();
  }

  listSavedRecords() {
    return sortBy(this.savedRecords, ({ id }) => id).map(({ type, ...record }) => record);
  }

  private tryAddItem(item) {
    const { user, businessId } = this.actor;
    return isFulfilled(this.queue.addItem({ ...item, userId: user.id, businessId, enteredAt: this.time }));
  }

  private async sendItems(businessId, items) {
    const { fault } = this;
    this.fault = 'none';
    const client = createApiClient(
      this.api.url,
      fault === 'status401' ? 'expired' : this.actor.token,
      businessId,
    );
    const sendRequest = () => client.call(syncRoutes.push, { body: { items } });

    if (fault === 'delayedRequest') this.delayedRequests.push(sendRequest);
    if (fault === 'status500') this.api.failNextRequest();
    if (['lostRequest', 'delayedRequest'].includes(fault)) throw new Error(fault);
    const { results } = await sendRequest();
    if (fault === 'userChangeInFlight') this.switchUser();
    if (fault === 'restartInFlight') this.restartApp();
    if (['lostReply', 'restartInFlight'].includes(fault)) throw new Error(fault);
    return results;
  }
}
