import { z } from 'zod';
import { PREFECTURES } from '../../jobs/prefectures';
import { PAY_UNITS } from '../../payUnits';
import { allowBlank, day, positiveYen, text } from '../fields';
import { defineRecordRoutes, pageQuery, pageSchema } from '../records';

export const JOB_STATUSES = ['open', 'filled', 'closed'] as const;
export const VEHICLE_TYPES = [
  'kei_van',
  'kei_truck',
  'kei_canopy',
  'kei_refrigerated',
  'motorcycle',
  'any',
] as const;
export const DEFAULT_JOB_DESCRIPTION = '軽貨物の配送業務';

export const jobInput = z.object({
  area: text(100),
  /** Left out, it is detected from `area`, or else from the poster's address. */
  prefecture: allowBlank(z.enum(PREFECTURES)),
  date: day,
  /** Tax included, per `payUnit`. */
  pay: positiveYen,
  payUnit: z.enum(PAY_UNITS).default('day'),
  vehicleType: z.enum(VEHICLE_TYPES),
  description: text(1000).default(DEFAULT_JOB_DESCRIPTION),
  /** Left out, each poster field keeps its stored value, or else is taken from the business. */
  posterName: text(100).optional(),
  posterAddress: text(200).optional(),
  posterContact: text(254).optional(),
});
export type JobInput = z.output<typeof jobInput>;

/** Everything that other businesses may read about a job and its poster. */
export const advert = z.object({
  id: z.string(),
  area: z.string(),
  prefecture: z.enum(PREFECTURES).nullable(),
  date: z.string(),
  pay: z.number(),
  payUnit: z.enum(PAY_UNITS),
  vehicleType: z.enum(VEHICLE_TYPES),
  description: z.string(),
  posterName: z.string(),
  posterAddress: z.string(),
  posterContact: z.string(),
  status: z.enum(JOB_STATUSES),
  takenDownAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Advert = z.output<typeof advert>;

const job = advert.extend({ posterBusinessId: z.string() });
export type Job = z.output<typeof job>;

const postedJob = job.extend({ pendingCount: z.number() });
export type PostedJob = z.output<typeof postedJob>;

const routes = defineRecordRoutes({
  path: '/jobs',
  read: 'admin',
  write: 'admin',
  input: jobInput,
  record: job,
  listQuery: pageQuery,
});

/** The business's own posts. */
export const jobRoutes = {
  ...routes,
  list: { ...routes.list, reply: pageSchema(postedJob) },
  close: { method: 'POST', path: `${routes.get.path}/close`, access: 'admin', reply: job },
} as const;
