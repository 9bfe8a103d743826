import { boardRoutes } from '@hakobicho/domain/contract/team/board';
import { driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import { inquiryRoutes } from '@hakobicho/domain/contract/team/inquiries';
import { invitationRoutes, joinRoutes } from '@hakobicho/domain/contract/team/invitations';
import { shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { getBoard } from '../../services/team/board';
import { getDriver, listDrivers, removeDriver } from '../../services/team/drivers';
import {
  addInquiryMessage,
  closeInquiry,
  getInquiry,
  listInquiries,
  openInquiry,
  removeInquiry,
} from '../../services/team/inquiries';
import {
  inviteDriver,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from '../../services/team/invitations';
import {
  acceptInvitation,
  getPendingInvitation,
  getReceivedInvitation,
  listReceivedInvitations,
} from '../../services/team/joining';
import {
  findOverlaps,
  getShift,
  listMonthShifts,
  listShifts,
  listUpcomingShifts,
} from '../../services/team/shiftQueries';
import { createShift, declineShift, removeShift, updateShift } from '../../services/team/shifts';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const teamEndpoints: Endpoint[] = [
  defineEndpoint(boardRoutes.get, getBoard),

  defineEndpoint(driverRoutes.list, listDrivers),
  defineEndpoint(driverRoutes.get, (context, { params }) => getDriver(context, params.id)),
  defineEndpoint(driverRoutes.remove, (context, { params }) => removeDriver(context, params.id)),

  defineEndpoint(invitationRoutes.list, (context, { query }) => listInvitations(context, query)),
  defineEndpoint(invitationRoutes.create, (context, { body }) => inviteDriver(context, body)),
  defineEndpoint(invitationRoutes.resend, (context, { params }) => resendInvitation(context, params.id)),
  defineEndpoint(invitationRoutes.revoke, (context, { params }) => revokeInvitation(context, params.id)),

  defineEndpoint(joinRoutes.list, listReceivedInvitations),
  defineEndpoint(joinRoutes.preview, (context, { params }) => getPendingInvitation(context, params.token)),
  defineEndpoint(joinRoutes.get, (context, { params }) => getReceivedInvitation(context, params.token)),
  defineEndpoint(joinRoutes.accept, (context, { params }) => acceptInvitation(context, params.token)),

  defineEndpoint(shiftRoutes.list, (context, { query }) => listShifts(context, query)),
  defineEndpoint(shiftRoutes.listMonth, (context, { query }) => listMonthShifts(context, query.month)),
  defineEndpoint(shiftRoutes.findOverlaps, (context, { body }) => findOverlaps(context, body)),
  defineEndpoint(shiftRoutes.listUpcoming, listUpcomingShifts),
  defineEndpoint(shiftRoutes.get, (context, { params }) => getShift(context, params.id)),
  defineEndpoint(shiftRoutes.create, (context, { body }) => createShift(context, body)),
  defineEndpoint(shiftRoutes.update, (context, { params, body, query }) =>
    updateShift(context, params.id, body, query.scope),
  ),
  defineEndpoint(shiftRoutes.remove, (context, { params, query }) =>
    removeShift(context, params.id, query.scope),
  ),
  defineEndpoint(shiftRoutes.decline, (context, { params, body }) =>
    declineShift(context, params.id, body.reason),
  ),

  defineEndpoint(inquiryRoutes.list, (context, { query }) => listInquiries(context, query)),
  defineEndpoint(inquiryRoutes.get, (context, { params }) => getInquiry(context, params.id)),
  defineEndpoint(inquiryRoutes.create, (context, { body }) => openInquiry(context, body)),
  defineEndpoint(inquiryRoutes.addMessage, (context, { params, body }) =>
    addInquiryMessage(context, params.id, body),
  ),
  defineEndpoint(inquiryRoutes.close, (context, { params }) => closeInquiry(context, params.id)),
  defineEndpoint(inquiryRoutes.remove, (context, { params }) => removeInquiry(context, params.id)),
];
