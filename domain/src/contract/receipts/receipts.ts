import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../../expenses/categories';
import { taxRate } from '../fields';
import { BUSINESS_PATH, fileReply } from '../route';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
/** The longer side of a stored photo. The app scales to it before uploading. */
export const MAX_PHOTO_SIDE = 2400;

export const RECEIPT_FIELDS = ['date', 'vendor', 'amount', 'tax', 'category'] as const;
export type ReceiptField = (typeof RECEIPT_FIELDS)[number];

/** Fields are named as on an expense. A field that was not read is null. */
const recognizedReceipt = z.object({
  /** Send it as an expense's `receiptId` to keep the photo. */
  id: z.string(),
  /** False when the engine failed or found no field. */
  isRecognized: z.boolean(),
  date: z.string().nullable(),
  vendor: z.string().nullable(),
  amount: z.number().nullable(),
  tax: z.number().nullable(),
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
  supplierRegNo: z.string().nullable(),
  taxRate: taxRate.nullable(),
  reducedAmount: z.number().nullable(),
  untaxedAmount: z.number().nullable(),
  /** Fields that have a value which nothing else on the receipt confirms. */
  doubtfulFields: z.array(z.enum(RECEIPT_FIELDS)),
});
export type RecognizedReceipt = z.output<typeof recognizedReceipt>;

export const receiptRoutes = {
  recognize: {
    method: 'POST',
    path: `${BUSINESS_PATH}/receipts`,
    access: 'admin',
    feature: 'receipt_recognition',
    upload: true,
    maxBytes: MAX_PHOTO_BYTES,
    reply: recognizedReceipt,
  },
  photo: { method: 'GET', path: `${BUSINESS_PATH}/receipts/:id/photo`, access: 'admin', reply: fileReply },
} as const;
