import { z } from 'zod';
import { allowBlank, day, id } from '../fields';
import { pageQuery } from '../records';
import type { Route } from '../route';

export const dutyInputFields = {
  /** Defaults to the caller. A driver can name only themselves. */
  driverUserId: allowBlank(id),
  vehicleId: id,
};

/** The fields that roll-calls, inspections and trips share. */
export const dutyRecord = z.object({
  id: z.string(),
  businessId: z.string(),
  driverUserId: z.string(),
  vehicleId: z.string(),
  /** `driverName` and `plate` are copies from the time of entry. */
  driverName: z.string(),
  plate: z.string(),
  date: z.string(),
  /** When the user saved the record, by the device's clock if it was queued. */
  enteredAt: z.string(),
  /** 事後入力: saved long after the event. A late sync does not set it. */
  isLateEntry: z.boolean(),
  correctedAt: z.string().nullable(),
});
export type DutyRecord = z.output<typeof dutyRecord>;

export const dutyListQuery = pageQuery.extend({
  from: day.optional(),
  to: day.optional(),
  driverUserId: id.optional(),
  vehicleId: id.optional(),
});

/** A removed driver keeps read access to their own records, because the legal duty may be theirs. */
export function allowFormerMemberReads<Routes extends Record<'list' | 'get', Route>>(routes: Routes): Routes {
  return {
    ...routes,
    list: { ...routes.list, formerMembers: true },
    get: { ...routes.get, formerMembers: true },
  };
}
