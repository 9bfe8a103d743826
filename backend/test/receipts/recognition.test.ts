import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createOwner } from '@hakobicho/dev/actors';
import { drawReceipt } from '@hakobicho/dev/receipts/drawReceipt';
import { SAMPLE_RECEIPTS } from '@hakobicho/dev/receipts/samples';
import { findWorkerProcess } from '@hakobicho/dev/workerProcess';
import { receiptRoutes } from '@hakobicho/domain/contract/receipts/receipts';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createReceiptRecognizer } from '../../src/adapters/recognition/recognizer';
import { startTestServer } from '../support/server';

const TODAY = '2027-01-08';
const server = await startTestServer({ environment: { RECEIPT_TIMEOUT_MS: '55000' } });
const owner = await createOwner(server, { plan: 'personal' });
const tollPhoto = await drawReceipt(SAMPLE_RECEIPTS.toll);

const recognizeDrawing = async (lines, options?) =>
  owner.call(receiptRoutes.recognize, { file: await drawReceipt(lines, options) });

describe('the real engine', () => {
  it.each([
    [
      'petrol',
      {
        date: '2026-12-18',
        vendor: 'ENEOS',
        amount: 4350,
        tax: 395,
        category: 'fuel',
        supplierRegNo: 'T7123456789012',
      },
    ],
    ['diesel', { date: '2026-11-30', vendor: 'コスモ石油', amount: 6080, tax: 498, untaxedAmount: 600 }],
    ['toll', { date: '2026-12-03', vendor: 'NEXCO中日本', amount: 1070, tax: null, category: 'toll' }],
    [
      'parking',
      { date: '2026-12-10', vendor: 'さくらパーキング', amount: 880, tax: 80, category: 'parking' },
    ],
    ['mixedRates', { date: '2026-12-21', vendor: 'FamilyMart', amount: 926, tax: 76, reducedAmount: 486 }],
  ])('reads the %s receipt', async (name, expected) => {
    expect(await recognizeDrawing(SAMPLE_RECEIPTS[name])).toMatchObject(expected);
  });

  it.each([{ rotation: 90 }, { rotation: 180 }, { rotation: 270, exifOrientation: 6 }])(
    'reads a photo with %j',
    async (options) => {
      expect(await recognizeDrawing(SAMPLE_RECEIPTS.petrol, options)).toMatchObject({
        date: '2026-12-18',
        amount: 4350,
      });
    },
  );

  it('stores a sideways photo upright', async () => {
    const { id } = await recognizeDrawing(SAMPLE_RECEIPTS.petrol, { rotation: 270 });
    const { bytes } = await owner.call(receiptRoutes.photo, { params: { id } });
    const { width, height } = await sharp(bytes).metadata();
    expect(height).toBeGreaterThan(width);
  });

  it('finds no field on blank paper', async () => {
    expect(await recognizeDrawing([[' ']])).toMatchObject({ isRecognized: false, amount: null });
  });

  it('restarts after its process crashes', async () => {
    const recognizer = server.services.receiptRecognizer;
    const interrupted = recognizer.recognize(tollPhoto, TODAY).catch((error) => error);
    process.kill((await findWorkerProcess('recognition')).pid, 'SIGKILL');
    expect(await interrupted).toMatchObject({ code: 'unavailable' });
    expect((await recognizer.recognize(tollPhoto, TODAY)).fields.amount.value).toBe(1070);
  });

  it('replaces a crashed process before the next receipt arrives', async () => {
    const recognizer = server.services.receiptRecognizer;
    await recognizer.loadModels();
    const { pid } = await findWorkerProcess('recognition');
    const interrupted = recognizer.recognize(tollPhoto, TODAY).catch((error) => error);
    process.kill(pid, 'SIGKILL');
    await interrupted;
    expect((await findWorkerProcess('recognition')).pid).not.toBe(pid);
  });
});

describe('the recognizer', () => {
  function startRecognizer(environment) {
    const recognizer = createReceiptRecognizer(environment);
    onTestFinished(() => recognizer.close());
    return recognizer;
  }

  it('rejects a job at its deadline', async () => {
    await expect(startRecognizer({ RECEIPT_TIMEOUT_MS: '1' }).recognize(tollPhoto, TODAY)).rejects.toThrow(
      'longer than 1 ms',
    );
  });

  it('rejects a job at once when the queue is full', async () => {
    const recognizer = startRecognizer({});
    const jobs = Array.from({ length: 10 }, () => recognizer.recognize(tollPhoto, TODAY));
    await expect(Promise.race(jobs)).rejects.toThrow('is full');
  });

  it('reads the model files in loadModels, before any receipt', async () => {
    const directory = await mkdtemp(join(server.environment.FILES_DIR, 'models-'));
    for (const name of ['det.onnx', 'rec.onnx', 'dict.txt'])
      await writeFile(join(directory, name), 'invalid');
    await expect(startRecognizer({ RECEIPT_MODELS_DIR: directory }).loadModels()).rejects.toMatchObject({
      cause: { message: expect.stringContaining('.onnx') },
    });
  });

  it('refuses to start when the model directory lacks a file', () => {
    expect(() => createReceiptRecognizer({ RECEIPT_MODELS_DIR: server.environment.FILES_DIR })).toThrow(
      'det.onnx',
    );
  });
});
