import type { RouteGroup } from '../route';
import { boardRoutes } from './board';
import { driverRoutes } from './drivers';
import { inquiryRoutes } from './inquiries';
import { invitationRoutes, joinRoutes } from './invitations';
import { shiftRoutes } from './shifts';

export const teamRouteGroups: RouteGroup[] = [
  driverRoutes,
  invitationRoutes,
  joinRoutes,
  shiftRoutes,
  inquiryRoutes,
  boardRoutes,
];

export const TEAM_ERROR_STATUS = {
  invitation_expired: 409,
  invitation_used: 409,
  invitation_revoked: 409,
  invitation_wrong_address: 403,
  seats_full: 409,
  shift_ended: 409,
  inquiry_full: 409,
} as const;
