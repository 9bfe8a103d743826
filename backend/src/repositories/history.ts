import { recordHistory } from '../models/history';
import { createRecordRepository } from './records';

export const historyRepository = createRecordRepository(recordHistory, {
  orderBy: [recordHistory.createdAt],
  direction: 'desc',
});
