import { extractFields, mergeFields, type ReceiptFields } from '@hakobicho/domain/receipts/extractFields';
import { selectBoxesToReread } from '@hakobicho/domain/receipts/rereading';
import type { TextRow } from '@hakobicho/domain/receipts/rows';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { loadPaddleEngine, type PaddleEngine } from '../adapters/recognition/paddle';
import type { LoadJob, Recognition, RecognitionJob } from '../adapters/recognition/recognizer';
import { rescanTextArea, type ScannedBox, scanPhoto } from '../adapters/recognition/scan';
import { loadJapaneseLineReader } from '../adapters/recognition/tesseract';

// No photo is decoded twice in the same way, so the cache would only hold memory.
sharp.cache(false);

const japaneseLineReader = loadJapaneseLineReader();
let paddleEngine: PaddleEngine | undefined;

async function readFields(rows: TextRow<ScannedBox>[], { today }: RecognitionJob): Promise<ReceiptFields> {
  for (const box of selectBoxesToReread(rows)) {
    const readJapaneseLine = await japaneseLineReader;
    box.japanese = await readJapaneseLine(box.crop);
  }
  return extractFields(rows, today);
}

async function recognizePhoto(engine: PaddleEngine, job: RecognitionJob): Promise<Recognition> {
  if (Date.now() > job.deadlineMs) throw new Error('The deadline passed while the job was queued');

  const startMs = Date.now();
  const scan = await scanPhoto(engine, job.photo);
  const fields = await readFields(scan.rows, job);
  const passDurationMs = Date.now() - startMs;

  const isComplete =
    fields.amount?.isDoubtful === false && fields.date !== undefined && !fields.tax?.isDoubtful;
  const hasTimeToRescan = Date.now() + 1.5 * passDurationMs < job.deadlineMs;
  if (isComplete || !hasTimeToRescan || scan.rows.length === 0) return { fields, rotation: scan.rotation };
  const rescannedFields = await readFields(await rescanTextArea(engine, job.photo, scan), job);
  return { fields: mergeFields(fields, rescannedFields), rotation: scan.rotation };
}

async function runJob(job: LoadJob | RecognitionJob): Promise<Recognition | undefined> {
  paddleEngine ??= await loadPaddleEngine(job.modelPaths);
  if ('photo' in job) return recognizePhoto(paddleEngine, job);
  await japaneseLineReader;
  return undefined;
}

workerpool.worker({ run: runJob });
