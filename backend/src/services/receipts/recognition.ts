import { RECEIPT_FIELDS, type RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import { getJstDay } from '@hakobicho/domain/dates';
import type { ReceiptFields } from '@hakobicho/domain/receipts/extractFields';
import { normalizePhoto, rotatePhoto } from '../../adapters/recognition/photo';
import type { Recognition } from '../../adapters/recognition/recognizer';
import type { BusinessContext } from '../../core/context';
import type { RateLimit } from '../../database/rateLimits';
import { findKnownVendor } from '../../repositories/receipts';
import { storeReceipt } from './photos';

const UPLOAD_LIMIT: RateLimit = { name: 'receipt_upload', points: 500, seconds: 3600 };

/** A failure gives no fields instead of an error, so that manual entry still keeps the photo. */
function runRecognizer(context: BusinessContext, photo: Uint8Array): Promise<Recognition> {
  return context.receiptRecognizer.recognize(photo, getJstDay(context.now())).catch((error: unknown) => {
    context.log.warn({ error }, 'Receipt recognition failed');
    return { fields: {}, rotation: 0 };
  });
}

/** Replaces vendor and category with those that this business last saved for the same issuer. */
async function applyKnownVendor(context: BusinessContext, fields: ReceiptFields): Promise<ReceiptFields> {
  const known = await findKnownVendor(context, { ...fields, name: fields.vendor?.value });
  if (!known) return fields;
  const isDoubtful = !known.matchesNumber && known.vendor !== fields.vendor?.value;
  return {
    ...fields,
    vendor: { value: known.vendor, isDoubtful },
    category: { value: known.category, isDoubtful },
  };
}

export async function recognizeReceipt(
  context: BusinessContext,
  upload: Uint8Array,
): Promise<RecognizedReceipt> {
  await context.rateLimits.consume(UPLOAD_LIMIT, context.businessId);
  const photo = await normalizePhoto(upload);
  const { fields: printedFields, rotation } = await runRecognizer(context, photo);
  const fields = await applyKnownVendor(context, printedFields);
  const { id, isRecognized } = await storeReceipt(context, await rotatePhoto(photo, rotation), {
    isRecognized: RECEIPT_FIELDS.some((field) => fields[field]),
    printedVendor: printedFields.vendor?.value,
    phoneNumber: printedFields.phoneNumber,
  });
  return {
    id,
    isRecognized,
    date: fields.date?.value ?? null,
    vendor: fields.vendor?.value ?? null,
    amount: fields.amount?.value ?? null,
    category: fields.category?.value ?? null,
    supplierRegNo: fields.registrationNumber ?? null,
    ...(fields.tax?.value ?? { tax: null, taxRate: null, reducedAmount: null, untaxedAmount: null }),
    doubtfulFields: RECEIPT_FIELDS.filter((field) => fields[field]?.isDoubtful),
  };
}
