import type { Inspection } from '@hakobicho/domain/contract/safety/inspections';
import type { RollCall } from '@hakobicho/domain/contract/safety/rollCalls';
import { formatSlashedDay } from '@hakobicho/domain/dates';
import { formatTimestamp } from '@hakobicho/domain/safety/audit/form';
import { INSPECTION_ITEMS } from '@hakobicho/domain/safety/inspectionItems';
import { formatReading, hasAlcohol } from '@hakobicho/domain/safety/rollCall';
import type { BusinessContext } from '../../core/context';
import type { Scope } from '../../database/scope';
import { notifyAdmins } from '../notifications/notify';

export function notifyFailedRollCall(scope: Scope, rollCall: RollCall): Promise<void> {
  const { id, driverName } = rollCall;
  const time = formatTimestamp(rollCall.at);
  const reading = `${formatReading(rollCall.alcoholMgL)} mg/L`;
  const content = hasAlcohol(rollCall)
    ? {
        type: 'alcohol_detected',
        title: { ja: '点呼で酒気帯びを確認しました', en: 'Alcohol found at a roll-call' },
        body: {
          ja: `${driverName}さんは運行できません（${time}、${reading}）。`,
          en: `${driverName} must not drive (${time}, ${reading}).`,
        },
      }
    : {
        type: 'roll_call_failed',
        title: { ja: '点呼で体調不良の申告がありました', en: 'A driver is unfit to drive' },
        body: {
          ja: `${driverName}さんは運行できません（${time}）。`,
          en: `${driverName} must not drive (${time}).`,
        },
      };
  return notifyAdmins(scope, {
    ...content,
    targetRoute: 'RollCall',
    targetId: id,
    deduplicationKey: `${content.type}:${id}`,
  });
}

export function notifyFailedInspection(scope: Scope, { id, date, plate, items }: Inspection): Promise<void> {
  const defects = items.filter(({ ok }) => !ok).map(({ key }) => INSPECTION_ITEMS[key].label);
  return notifyAdmins(scope, {
    type: 'inspection_failed',
    title: { ja: '日常点検で異状が見つかりました', en: 'A daily inspection failed' },
    body: {
      ja: `${plate}（${formatSlashedDay(date)}）: ${defects.join('、')}`,
      en: `${plate} (${formatSlashedDay(date)}) failed ${defects.length} of ${items.length} items.`,
    },
    targetRoute: 'Inspection',
    targetId: id,
    deduplicationKey: `inspection_failed:${id}`,
  });
}

const CHANGE_VERBS = { edited: { ja: '訂正', en: 'corrected' }, deleted: { ja: '削除', en: 'deleted' } };

/** Notifies the admins when a driver changes a legal record. */
export async function notifyDriverChange(
  context: BusinessContext,
  action: keyof typeof CHANGE_VERBS,
  label: string,
): Promise<void> {
  if (context.role === 'admin') return;
  const { displayName } = context.user;
  const verb = CHANGE_VERBS[action];
  await notifyAdmins(context, {
    type: `driver_record_${action}`,
    title: { ja: `${displayName}さんが記録を${verb.ja}しました`, en: `${displayName} ${verb.en} a record` },
    body: { ja: label, en: label },
    targetRoute: 'History',
  });
}
