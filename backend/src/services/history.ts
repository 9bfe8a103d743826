import type { HistoryAction } from '@hakobicho/domain/contract/history';
import type { BusinessContext } from '../core/context';
import { historyRepository } from '../repositories/history';

interface Change {
  recordType: string;
  label: string;
  action: HistoryAction;
  before: { id: string };
  after?: { id: string };
  reason: string;
}

export async function appendHistory(context: BusinessContext, change: Change): Promise<void> {
  const { user } = context;
  await historyRepository.insert(context, {
    ...change,
    recordId: change.before.id,
    userId: user.id,
    userName: user.displayName,
  });
}
