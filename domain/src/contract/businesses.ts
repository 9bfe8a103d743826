import { z } from 'zod';
import { registrationNumber } from '../invoicing/registrationNumber';
import { PLANS } from '../plans';
import { allowBlank, optionalText, text } from './fields';
import { withOptionalId } from './records';
import { BUSINESS_PATH } from './route';

export const businessInput = z.object({
  name: text(100),
  invoiceRegNo: allowBlank(registrationNumber),
  address: optionalText(200),
  phone: optionalText(30),
  bankInfo: optionalText(300),
});
export type BusinessInput = z.output<typeof businessInput>;

const business = z.object({
  id: z.string(),
  name: z.string(),
  invoiceRegNo: z.string().nullable(),
  address: z.string(),
  phone: z.string(),
  bankInfo: z.string(),
  plan: z.enum(PLANS),
  trialEndsAt: z.string().nullable(),
});
export type Business = z.output<typeof business>;

export const businessRoutes = {
  create: {
    method: 'POST',
    path: '/businesses',
    access: 'user',
    body: withOptionalId(businessInput),
    reply: business,
  },
  get: { method: 'GET', path: BUSINESS_PATH, access: 'admin', reply: business },
  update: { method: 'PUT', path: BUSINESS_PATH, access: 'admin', body: businessInput, reply: business },
} as const;
