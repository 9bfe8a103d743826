import { addDays, formatSlashedDay, getJstDay } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import type { Services } from '../../core/context';
import { listActiveBusinessIds } from '../../repositories/assistantAlerts';
import { listUnbilledWork } from '../monthEnd/clientWork';
import { notifyInBulk } from '../notifications/notify';
import { listDuties } from '../safety/duties';

/** The last closed period starts at most this long ago. */
const BILLING_LOOKBACK_DAYS = 62;
const ROLL_CALL_LOOKBACK_DAYS = 3;

export async function notifyUnbilledWork({ db, now }: Services): Promise<void> {
  // Work is still being entered on the closing day itself.
  const yesterday = addDays(getJstDay(now()), -1);
  for (const businessId of await listActiveBusinessIds(db, addDays(yesterday, -BILLING_LOOKBACK_DAYS))) {
    const notifications = (await listUnbilledWork({ db, businessId }, yesterday))
      .filter(({ billingMethod }) => billingMethod === 'invoice')
      .map(({ clientId, clientName, period, recordCount, total }) => ({
        businessId,
        type: 'assistant_unbilled_work',
        title: { ja: '未請求の稼働があります', en: 'Some work is not billed yet' },
        body: {
          ja: `${clientName}は ${formatSlashedDay(period.to)} が締め日でした。稼働${recordCount}件（${formatYen(total)}）が未請求です。`,
          en: `${clientName} closed on ${formatSlashedDay(period.to)}. Work worth ${formatYen(total)} is not billed yet.`,
        },
        targetRoute: 'MonthEnd',
        deduplicationKey: `assistant_unbilled_work:${clientId}:${period.to}`,
      }));
    await notifyInBulk(db, notifications);
  }
}

export async function notifyMissingPostRollCalls({ db, now }: Services): Promise<void> {
  const today = getJstDay(now());
  const period = { from: addDays(today, -ROLL_CALL_LOOKBACK_DAYS), to: addDays(today, -1) };
  for (const businessId of await listActiveBusinessIds(db, period.from)) {
    const notifications = (await listDuties({ db, businessId }, period, now()))
      .filter(({ missingSteps }) => missingSteps.includes('postRollCall'))
      .map(({ date, driverUserId, driverName }) => ({
        businessId,
        type: 'assistant_missing_roll_call',
        title: { ja: '業務後点呼の記録がありません', en: 'A post-duty roll-call is missing' },
        body: {
          ja: `${formatSlashedDay(date)} の${driverName}さんの業務後点呼が記録されていません。`,
          en: `${driverName} has no post-duty roll-call for ${formatSlashedDay(date)}.`,
        },
        targetRoute: 'SafetyCalendar',
        targetId: date,
        deduplicationKey: `assistant_missing_roll_call:${driverUserId}:${date}`,
      }));
    await notifyInBulk(db, notifications);
  }
}
