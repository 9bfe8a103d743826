import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createOwner } from '@hakobicho/dev/actors';
import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { MAX_PHOTO_BYTES, receiptRoutes } from '@hakobicho/domain/contract/receipts/receipts';
import { addMilliseconds, DAY_MS } from '@hakobicho/domain/dates';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { updateBusiness } from '../../src/repositories/businesses';
import { deleteExpiredReceipts } from '../../src/services/receipts/photos';
import { startTestServer } from '../support/server';

const EXPENSE = { date: '2026-12-18', vendor: 'みなと整備', amount: 4350, category: 'repair' };
const AMOUNT = { value: 4350, isDoubtful: false };

const recognize = vi.fn();
const server = await startTestServer({ overrides: { receiptRecognizer: { recognize, close: vi.fn() } } });
const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const photo = await createImage(60, 90).jpeg().toBuffer();

let owner;
beforeEach(async () => {
  owner = await createOwner(server, { plan: 'personal' });
});

function uploadReceipt(fields = { amount: AMOUNT }, actor = owner, file = photo) {
  recognize.mockResolvedValueOnce({ fields, rotation: 0 });
  return actor.call(receiptRoutes.recognize, { file });
}

const saveExpense = (receipt, body = {}) =>
  owner.call(expenseRoutes.create, { body: { ...EXPENSE, receiptId: receipt.id, ...body } });
const getPhotoStatus = async ({ id }, actor = owner) =>
  (await actor.send(receiptRoutes.photo, { params: { id } })).status;

describe('saving', () => {
  it('makes an expense with source ocr and the photo', async () => {
    expect(await saveExpense(await uploadReceipt())).toMatchObject({
      source: 'ocr',
      receiptPath: expect.stringMatching(/\.jpg$/),
    });
  });

  it('keeps the photo and the source through an update', async () => {
    const { id, receiptPath } = await saveExpense(await uploadReceipt());
    expect(await owner.call(expenseRoutes.update, { params: { id }, body: EXPENSE })).toMatchObject({
      source: 'ocr',
      receiptPath,
    });
  });

  it('makes a manual expense with the photo when the engine failed', async () => {
    recognize.mockRejectedValueOnce(new Error('Worker crashed'));
    const receipt = await owner.call(receiptRoutes.recognize, { file: photo });
    expect(await saveExpense(receipt)).toMatchObject({ source: 'manual', receiptId: receipt.id });
  });

  it('rejects the receipt of another business', async () => {
    const { id: receiptId } = await uploadReceipt({}, await createOwner(server, { plan: 'personal' }));
    expect(await owner.callForError(expenseRoutes.create, { body: { ...EXPENSE, receiptId } })).toMatchObject(
      { status: 404 },
    );
  });
});

describe('a photo', () => {
  async function runCleanupAfterDays(dayCount) {
    server.setTime(addMilliseconds(new Date(), dayCount * DAY_MS));
    await deleteExpiredReceipts(server.services);
  }

  it('is a 404 for another business', async () => {
    expect(await getPhotoStatus(await uploadReceipt(), await createOwner(server))).toBe(404);
  });

  it('stays available after a downgrade', async () => {
    const receipt = await uploadReceipt();
    await updateBusiness({ db: server.services.db, businessId: owner.businessId }, { plan: 'free' });
    expect(await getPhotoStatus(receipt)).toBe(200);
  });

  it('is stored without its EXIF data', async () => {
    const file = await createImage(60, 90)
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer();
    const { id } = await uploadReceipt({}, owner, file);
    const { bytes } = await owner.call(receiptRoutes.photo, { params: { id } });
    expect((await sharp(bytes).metadata()).exif).toBeUndefined();
  });

  it('is deleted after a week without an expense', async () => {
    await uploadReceipt();
    await runCleanupAfterDays(8);
    expect(await readdir(join(server.environment.FILES_DIR, owner.businessId))).toEqual([]);
  });

  it('survives the cleanup of an identical unsaved upload', async () => {
    const receipt = await uploadReceipt();
    await saveExpense(receipt);
    await uploadReceipt();
    await runCleanupAfterDays(8);
    expect(await getPhotoStatus(receipt)).toBe(200);
  });
});

describe('vendor and category', () => {
  it.each([
    { registrationNumber: 'T7123456789012' },
    { phoneNumber: '0300005678' },
    { vendor: { value: 'みなと整傭', isDoubtful: true } },
  ])('are learned from a saved receipt with %j', async (fields) => {
    const receipt = await uploadReceipt(fields);
    await saveExpense(receipt, { supplierRegNo: receipt.supplierRegNo });
    expect(await uploadReceipt(fields)).toMatchObject({ vendor: 'みなと整備', category: 'repair' });
  });

  it('are not learned from another business', async () => {
    const fields = { phoneNumber: '0300005678' };
    await saveExpense(await uploadReceipt(fields));
    expect((await uploadReceipt(fields, await createOwner(server, { plan: 'personal' }))).vendor).toBeNull();
  });
});

describe('an upload', () => {
  it.each([
    ['text', Buffer.from('not a photo')],
    ['empty', Buffer.alloc(0)],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
    ['a truncated JPEG', photo.subarray(0, 100)],
  ])('is refused when it is %s', async (_, file) => {
    expect(await owner.callForError(receiptRoutes.recognize, { file })).toMatchObject({
      code: 'receipt_not_image',
    });
  });

  it('is refused over the byte limit', async () => {
    const file = Buffer.alloc(MAX_PHOTO_BYTES + 1);
    expect(await owner.callForError(receiptRoutes.recognize, { file })).toMatchObject({ code: 'too_large' });
  });

  it('is refused over the pixel limit', async () => {
    const file = Buffer.from(photo);
    // The height and the width follow 5 bytes after the start-of-frame marker.
    const sizeOffset = file.indexOf('ffc0', 0, 'hex') + 5;
    file.fill(0x40, sizeOffset, sizeOffset + 4);
    expect(await owner.callForError(receiptRoutes.recognize, { file })).toMatchObject({
      code: 'receipt_too_many_pixels',
    });
  });
});
