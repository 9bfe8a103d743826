import { invitationRepository } from '@hakobicho/backend/repositories/invitations';
import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getDayInMonth,
  getMonth,
  getToday,
  getWeekday,
} from '@hakobicho/domain/dates';
import { getInvitationExpiry } from '@hakobicho/domain/team/invitations';
import { buildInterval } from '@hakobicho/domain/team/shifts';
import type { Sample } from './business';

/** The tokens are fixed so that the links can be printed at every start. */
export const SAMPLE_INVITATIONS = {
  pending: { email: 'invited@example.com', token: 'sample-pending', ageDays: 0 },
  expired: { email: 'expired@example.com', token: 'sample-expired', ageDays: 10 },
};

async function seedInvitations({ server, owner }: Sample): Promise<void> {
  const scope = { db: server.services.db, businessId: owner.businessId };
  for (const { email, token, ageDays } of Object.values(SAMPLE_INVITATIONS)) {
    const mailedAt = addMilliseconds(new Date(), -ageDays * DAY_MS);
    const expiresAt = getInvitationExpiry(new Date(mailedAt));
    await invitationRepository.insert(scope, { email, token, mailedAt, expiresAt, createdAt: mailedAt });
  }
}

async function seedShifts({ owner, drivers: [parcelDriver, routeDriver] }: Sample): Promise<void> {
  const today = getToday();
  const repeatUntil = addDays(today, 55);
  await owner.call(shiftRoutes.create, {
    body: {
      ...buildInterval(today, '08:00', '19:00'),
      driverUserId: parcelDriver.user.id,
      note: '宅配 平和島センター集合',
      repeatUntil,
      repeatWeekdays: [1, 2, 3, 4, 5, getWeekday(today)],
    },
  });
  await owner.call(shiftRoutes.create, {
    body: {
      ...buildInterval(today, '06:00', '14:00'),
      driverUserId: routeDriver.user.id,
      note: 'ルート配送 豊洲',
      repeatUntil,
      repeatWeekdays: [1, 2, 4, 5, 6, getWeekday(today)],
    },
  });
  const { id } = await owner.call(shiftRoutes.create, {
    body: {
      ...buildInterval(addDays(today, 3), '17:00', '21:00'),
      driverUserId: routeDriver.user.id,
      note: 'スポット便 横浜',
    },
  });
  await routeDriver.call(shiftRoutes.decline, {
    params: { id },
    body: { reason: '夕方は別の仕事があります' },
  });
}

/** No sample work record falls on a Sunday, so month-end reports this shift as unrecorded. */
async function seedUnrecordedShift({ owner, drivers: [driver] }: Sample): Promise<void> {
  const lastMonthEnd = addDays(getDayInMonth(getMonth(getToday()), 1), -1);
  const sunday = addDays(lastMonthEnd, -getWeekday(lastMonthEnd));
  await owner.call(shiftRoutes.create, {
    body: { ...buildInterval(sunday, '09:00', '15:00'), driverUserId: driver.user.id, note: '臨時便' },
  });
}

async function seedInquiries({ owner, drivers: [parcelDriver, routeDriver] }: Sample): Promise<void> {
  const closed = await parcelDriver.call(inquiryRoutes.create, {
    body: { subject: '高速代の精算について', body: '立て替えた高速代は、どのように申請すればよいですか？' },
  });
  await owner.call(inquiryRoutes.addMessage, {
    params: { id: closed.id },
    body: { body: 'その日の稼働入力に金額を入れてください。支払明細でまとめてお支払いします。' },
  });
  await owner.call(inquiryRoutes.close, { params: { id: closed.id } });

  const answered = await parcelDriver.call(inquiryRoutes.create, {
    body: { subject: '土曜日も稼働したいです', body: '来月から、隔週で土曜日も入れますか？' },
  });
  await owner.call(inquiryRoutes.addMessage, {
    params: { id: answered.id },
    body: { body: 'ありがとうございます。荷主に確認して、今週中にお返事します。' },
  });

  await routeDriver.call(inquiryRoutes.create, {
    body: {
      subject: 'オイル交換の時期',
      body: '前回の交換から5,000kmを超えました。今週どこかで入庫してもよいですか？',
    },
  });
}

export async function seedTeam(sample: Sample): Promise<void> {
  await seedInvitations(sample);
  await seedShifts(sample);
  await seedUnrecordedShift(sample);
  await seedInquiries(sample);
}
