import { z } from 'zod';
import { BUSINESS_PATH } from './route';

export const ROLES = ['admin', 'driver'] as const;
export type Role = (typeof ROLES)[number];
export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

const member = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
});
export type Member = z.output<typeof member>;

export const memberRoutes = {
  /** Everyone whom a record can name. A driver gets only themselves and the admins. */
  list: {
    method: 'GET',
    path: `${BUSINESS_PATH}/members`,
    access: 'member',
    formerMembers: true,
    reply: z.array(member),
  },
} as const;
