import { z } from 'zod';
import { PREFECTURES } from '../../jobs/prefectures';
import { PAY_UNITS } from '../../payUnits';
import { allowBlank, day, optionalText, reportOnField, yen } from '../fields';
import { pageQuery, pageSchema, withOptionalId } from '../records';
import { BUSINESS_PATH } from '../route';
import { application } from './applications';
import { advert, VEHICLE_TYPES } from './jobs';

export const boardFilters = z
  .object({
    prefecture: allowBlank(z.enum(PREFECTURES)),
    from: allowBlank(day),
    to: allowBlank(day),
    minPay: allowBlank(yen),
    payUnit: allowBlank(z.enum(PAY_UNITS)),
    /** Also matches jobs whose `vehicleType` is `any`. */
    vehicleType: allowBlank(z.enum(VEHICLE_TYPES)),
  })
  .refine(({ from, to }) => !from || !to || from <= to, reportOnField('to', 'before_start'));
export type BoardFilters = z.output<typeof boardFilters>;

const boardQuery = boardFilters.safeExtend(pageQuery.shape);
export type BoardQuery = z.output<typeof boardQuery>;

/** `application` is the viewer's own. */
const boardJob = advert.extend({ isOwn: z.boolean(), application: application.nullable() });
export type BoardJob = z.output<typeof boardJob>;

const contact = z.object({
  businessName: z.string(),
  personName: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
});
export type BusinessContact = z.output<typeof contact>;

/** `contact` is the other party's, and is set only for the poster and the accepted applicant. */
const jobDetail = boardJob.extend({ contact: contact.nullable() });
export type JobDetail = z.output<typeof jobDetail>;

const BOARD_PATH = `${BUSINESS_PATH}/job-board`;
const ITEM_PATH = `${BOARD_PATH}/:id`;

export const boardRoutes = {
  list: { method: 'GET', path: BOARD_PATH, access: 'admin', query: boardQuery, reply: pageSchema(boardJob) },
  get: { method: 'GET', path: ITEM_PATH, access: 'admin', reply: jobDetail },
  apply: {
    method: 'POST',
    path: `${ITEM_PATH}/application`,
    access: 'admin',
    body: withOptionalId(z.object({ message: optionalText(1000) })),
    reply: application,
  },
  withdrawApplication: {
    method: 'POST',
    path: `${ITEM_PATH}/application/withdraw`,
    access: 'admin',
    reply: application,
  },
} as const;
