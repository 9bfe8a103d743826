import { accountRoutes } from '@hakobicho/domain/contract/account';
import { deleteAccount } from '../../services/account/deletion';
import { createExportLink } from '../../services/account/exportLink';
import { endOtherSessions } from '../../services/auth/sessions';
import { defineEndpoint, type Endpoint } from '../endpoint';

export const accountEndpoints: Endpoint[] = [
  defineEndpoint(accountRoutes.signOutOtherDevices, endOtherSessions),
  defineEndpoint(accountRoutes.createExportLink, createExportLink),
  defineEndpoint(accountRoutes.deleteAccount, (context, { body }) => deleteAccount(context, body.email)),
];
