import { z } from 'zod';
import { email } from './fields';
import { noReply } from './route';

export const accountRoutes = {
  signOutOtherDevices: { method: 'POST', path: '/account/sign-out-others', access: 'user', reply: noReply },
  /** Returns a short-lived path that streams a ZIP archive. A browser downloads it, so no request timeout applies. */
  createExportLink: {
    method: 'POST',
    path: '/account/export-link',
    access: 'user',
    reply: z.object({ path: z.string() }),
  },
  /** `email` must be the account's own address, as a confirmation. */
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    access: 'user',
    body: z.object({ email }),
    reply: noReply,
  },
} as const;
