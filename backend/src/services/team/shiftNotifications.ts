import type { Shift } from '@hakobicho/domain/contract/team/shifts';
import { formatSlashedDay, getJstDay, getJstTime } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../../core/context';
import { notifyAdmins, notifyUsers } from '../notifications/notify';

type ShiftSummary = Pick<Shift, 'id' | 'driverUserId' | 'start' | 'end'>;

const TITLES = {
  shift_assigned: { ja: 'シフトが登録されました', en: 'You have a new shift' },
  shift_changed: { ja: 'シフトが変更されました', en: 'Your shift has changed' },
  shift_cancelled: { ja: 'シフトが取り消されました', en: 'Your shift was cancelled' },
};

const formatShift = ({ start, end }: ShiftSummary): string =>
  `${formatSlashedDay(getJstDay(start))} ${getJstTime(start)}–${getJstTime(end)}`;

/** Sends each driver one notification for all of their `shifts` that have not ended. */
export async function notifyShiftDrivers(
  context: BusinessContext,
  type: keyof typeof TITLES,
  shifts: ShiftSummary[],
): Promise<void> {
  const now = context.now().toISOString();
  const upcoming = shifts.filter(({ driverUserId, end }) => end > now && driverUserId !== context.user.id);
  for (const userId of new Set(upcoming.map(({ driverUserId }) => driverUserId))) {
    const [first, ...others] = upcoming.filter(({ driverUserId }) => driverUserId === userId);
    if (!first) continue;
    const text = formatShift(first);
    await notifyUsers(context, [userId], {
      type,
      title: TITLES[type],
      body:
        others.length === 0
          ? { ja: text, en: text }
          : { ja: `${text} ほか${others.length}件`, en: `${text} and ${others.length} more` },
      ...(type === 'shift_cancelled'
        ? { targetRoute: 'Shifts' }
        : { targetRoute: 'ShiftDetail', targetId: first.id }),
    });
  }
}

export async function notifyShiftDeclined(context: BusinessContext, shift: Shift): Promise<void> {
  const { displayName } = context.user;
  const text = `${formatShift(shift)} ${shift.declineReason}`.trim();
  await notifyAdmins(context, {
    type: 'shift_declined',
    title: { ja: `${displayName}さんがシフトを辞退しました`, en: `${displayName} declined a shift` },
    body: { ja: text, en: text },
    targetRoute: 'ShiftDetail',
    targetId: shift.id,
  });
}
