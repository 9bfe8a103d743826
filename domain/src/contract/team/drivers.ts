import { z } from 'zod';
import { MEMBER_STATUSES } from '../members';
import { BUSINESS_PATH, noReply } from '../route';

const driver = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  status: z.enum(MEMBER_STATUSES),
  joinedAt: z.string(),
  removedAt: z.string().nullable(),
});
export type Driver = z.output<typeof driver>;

/** `used` counts active drivers and pending invitations. It exceeds `limit` after a downgrade. */
const seats = z.object({ used: z.number(), limit: z.number() });
export type Seats = z.output<typeof seats>;

const LIST_PATH = `${BUSINESS_PATH}/drivers`;

export const driverRoutes = {
  /** Includes removed drivers. */
  list: {
    method: 'GET',
    path: LIST_PATH,
    access: 'admin',
    reply: z.object({ seats, drivers: z.array(driver) }),
  },
  get: { method: 'GET', path: `${LIST_PATH}/:id`, access: 'admin', reply: driver },
  remove: { method: 'DELETE', path: `${LIST_PATH}/:id`, access: 'admin', reply: noReply },
} as const;
