import { pendingActionRoutes } from '@hakobicho/domain/contract/assistant/actions';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import { vehicleRoutes } from '@hakobicho/domain/contract/vehicles';

/** A Thursday morning in Japan. */
export const ASSISTANT_NOW = '2027-01-07T01:00:00Z';

export function sendRequest(owner, text, fields = {}) {
  return owner.call(chatRoutes.send, { body: { text, ...fields } });
}

export const findBlock = (reply, type) => reply.content.find((block) => block.type === type);

export const listChoices = (reply) =>
  reply.content.flatMap(({ options = [] }) => options).map(({ text }) => text);

export const listTableCells = (reply) => findBlock(reply, 'table').rows.map(({ cells }) => cells);

export function confirmReply(owner, { action }) {
  return owner.call(pendingActionRoutes.confirm, { params: { id: action.id } });
}

export function createExpense(owner, fields = {}) {
  const body = { date: '2026-12-10', vendor: 'ENEOS', amount: 5500, category: 'fuel', ...fields };
  return owner.call(expenseRoutes.create, { body });
}

/** A finished trip of 120 km on `date`, with no roll-call. */
export async function createFinishedTrip(owner, date) {
  const vehicle = await owner.call(vehicleRoutes.create, { body: { plate: '品川 480 り 12-34' } });
  const times = { startAt: `${date}T08:00:00+09:00`, endAt: `${date}T17:00:00+09:00` };
  const body = { driverUserId: owner.user.id, vehicleId: vehicle.id, ...times, startKm: 1000, endKm: 1120 };
  return owner.call(tripRoutes.create, { body });
}
