import { formatJapaneseDay, formatSlashedDay, getJstDay, getJstTime } from '../dates';
import { type LocalizedText, type NotificationContent, REMINDER_TYPE_SUFFIX } from './content';
import type { Reminder, ReminderKind } from './reminders';

interface Facts {
  id: string;
  label: string;
  day: LocalizedText;
  time: string;
  isDue: boolean;
}

// Dates are absolute, never "today" or "in 3 days", because the list is read long after a reminder fires.
const TEMPLATES: Record<ReminderKind, (facts: Facts) => Omit<NotificationContent, 'type'>> = {
  shift: ({ day, time }) => ({
    title: { ja: '出発前の点検と点呼をお願いします', en: 'Time for the inspection and roll-call' },
    body: { ja: `${day.ja} ${time}からのシフトです。`, en: `Your shift starts at ${time} on ${day.en}.` },
    targetRoute: 'SafetyHome',
  }),
  invoice: ({ id, label, day, isDue }) => ({
    title: isDue
      ? { ja: '請求書の支払期限になりました', en: 'An invoice is due' }
      : { ja: '請求書の支払期限が近づいています', en: 'An invoice is due soon' },
    body: {
      ja: `${label}\n未入金です。期限は${day.ja}です。`,
      en: `${label}\nUnpaid, and due on ${day.en}.`,
    },
    targetRoute: 'InvoiceDetail',
    targetId: id,
  }),
  vehicle_shaken: ({ id, label, day, isDue }) => ({
    title: isDue
      ? { ja: '車検の満了日になりました', en: 'Last day of a vehicle’s shaken' }
      : { ja: '車検の満了日が近づいています', en: 'A vehicle’s shaken expires soon' },
    body: {
      ja: `${label}の車検は${day.ja}までです。`,
      en: `The shaken of ${label} is valid until ${day.en}.`,
    },
    targetRoute: 'VehicleForm',
    targetId: id,
  }),
  vehicle_insurance: ({ id, label, day, isDue }) => ({
    title: isDue
      ? { ja: '保険の満期日になりました', en: 'Last day of a vehicle’s insurance' }
      : { ja: '保険の満期日が近づいています', en: 'A vehicle’s insurance expires soon' },
    body: { ja: `${label}の保険は${day.ja}までです。`, en: `${label} is insured until ${day.en}.` },
    targetRoute: 'VehicleForm',
    targetId: id,
  }),
  manager_appointment: ({ day }) => ({
    title: { ja: '安全管理者が登録されていません', en: 'No safety manager is on record' },
    body: {
      ja: `貨物軽自動車安全管理者の選任の猶予は${day.ja}までです。`,
      en: `The grace period for appointing a light cargo safety manager ends on ${day.en}.`,
    },
    targetRoute: 'SafetyManagers',
  }),
  manager_refresher: ({ label, day }) => ({
    title: { ja: '安全管理者の定期講習の時期です', en: 'A safety manager’s refresher course is due' },
    body: { ja: `${label}さんの受講期限は${day.ja}です。`, en: `${label} must complete it by ${day.en}.` },
    targetRoute: 'SafetyManagers',
  }),
  trial: ({ day, time }) => ({
    title: { ja: '無料体験がまもなく終了します', en: 'Your free trial ends soon' },
    body: {
      ja: `${day.ja} ${time}から月額料金がかかります。続けない場合は、その24時間前までに解約してください。`,
      en: `Monthly billing starts at ${time} on ${day.en}. To avoid it, cancel at least 24 hours earlier.`,
    },
    targetRoute: 'Plan',
  }),
};

export function buildReminderContent({ subject, fireAt }: Reminder): NotificationContent {
  const { kind, id, dueAt, label = '' } = subject;
  const dueDay = getJstDay(dueAt);
  const day = { ja: formatJapaneseDay(dueDay), en: formatSlashedDay(dueDay) };
  return {
    ...TEMPLATES[kind]({ id, label, day, time: getJstTime(dueAt), isDue: fireAt === dueAt }),
    type: kind + REMINDER_TYPE_SUFFIX,
    // Includes `dueAt`, so that a rescheduled subject is announced again.
    deduplicationKey: `${kind}/${id}/${dueAt}/${fireAt}`,
  };
}
