import { z } from 'zod';
import { PLANS } from '../plans';
import { normalizeText } from '../normalize';
import { email, text, normalizeInput } from './fields';
import { MEMBER_STATUSES, ROLES } from './members';
import { noReply } from './route';

export const CODE_RULES = { digits: 6, validSeconds: 600, resendSeconds: 60, attempts: 5 } as const;

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const mailedCode = normalizeInput(
  (input) => normalizeText(input).replace(/[\s-]/g, ''),
  z
    .string()
    .regex(/^\d{6}$/, 'not_code')
    .meta({ examples: ['482913'] }),
);

const user = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
export type User = z.output<typeof user>;

const membership = z.object({
  businessId: z.string(),
  businessName: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
  plan: z.enum(PLANS),
});
export type Membership = z.output<typeof membership>;

const account = user.extend({ memberships: z.array(membership) });
export type Account = z.output<typeof account>;

const profileInput = z.object({ displayName: text(50) });
const codeRequest = z.object({ email, language: z.enum(LANGUAGES).default('ja') });

export const authRoutes = {
  register: {
    method: 'POST',
    path: '/auth/register',
    access: 'public',
    body: codeRequest.extend(profileInput.shape),
    reply: noReply,
  },
  requestCode: { method: 'POST', path: '/auth/code', access: 'public', body: codeRequest, reply: noReply },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    body: z.object({ email, code: mailedCode }),
    reply: z.object({ token: z.string(), user: account }),
  },
  signOut: { method: 'POST', path: '/auth/sign-out', access: 'user', reply: noReply },
  me: { method: 'GET', path: '/auth/me', access: 'user', reply: account },
  updateProfile: { method: 'PUT', path: '/auth/me', access: 'user', body: profileInput, reply: account },
} as const;
