import type { FileReply } from '@hakobicho/domain/contract/route';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import type { BusinessContext, Services } from '../../core/context';
import { withBusinessLock } from '../../database/scope';
import type { receipts } from '../../models/receipts';
import { listExpiredReceipts, receiptRepository } from '../../repositories/receipts';

type ReceiptRow = typeof receipts.$inferSelect;
type ReceiptValues = Omit<typeof receipts.$inferInsert, 'businessId' | 'path'>;

const UNSAVED_RETENTION_MS = 7 * DAY_MS;

/** Identical photos share a file, so saving and deleting both hold the business's lock. */
export function storeReceipt(
  outerContext: BusinessContext,
  photo: Uint8Array,
  values: ReceiptValues,
): Promise<ReceiptRow> {
  return withBusinessLock(outerContext, async (context) =>
    receiptRepository.insert(context, {
      ...values,
      path: await context.files.save(context.businessId, photo, 'jpg'),
      expiresAt: addMilliseconds(context.now(), UNSAVED_RETENTION_MS),
    }),
  );
}

/** Exempts the photo from cleanup for good: the history of a deleted expense still refers to it. */
export function retainReceipt(context: BusinessContext, id: string): Promise<ReceiptRow> {
  return receiptRepository.update(context, id, { expiresAt: null });
}

export async function getReceiptPhoto(context: BusinessContext, id: string): Promise<FileReply> {
  const { path } = await receiptRepository.get(context, id);
  return { name: `receipt-${id}.jpg`, contentType: 'image/jpeg', bytes: await context.files.read(path) };
}

export async function deleteExpiredReceipts({ db, files, now }: Services): Promise<void> {
  for (const { businessId, id, path } of await listExpiredReceipts(db, now().toISOString())) {
    await withBusinessLock({ db, businessId }, async (scope) => {
      const isStillExpiring = Boolean((await receiptRepository.find(scope, id))?.expiresAt);
      if (!isStillExpiring) return;
      await receiptRepository.hardDelete(scope, id);
      const { items: sharingReceipts } = await receiptRepository.list(scope, { path, limit: 1 });
      if (sharingReceipts.length === 0) await files.remove(path);
    });
  }
}
