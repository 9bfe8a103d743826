import { readFile } from 'node:fs/promises';
import type { TextBox } from '@hakobicho/domain/receipts/rows';
import * as ort from 'onnxruntime-node';
import {
  DetectionService,
  type Image,
  normalizeInputToRgb,
  type OrtInferenceSession,
  type OrtModule,
  RecognitionService,
} from 'paddleocr';

export interface ModelPaths {
  detectionPath: string;
  recognitionPath: string;
  dictionaryPath: string;
}

export interface PaddleEngine {
  /** Scales `image` to about `pixelCount` pixels, so a long receipt keeps its resolution. */
  detectText(image: Image, pixelCount: number): Promise<TextBox['corners'][]>;
  readLine(crop: Image): Promise<Pick<TextBox, 'text' | 'confidence'>>;
}

const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 1600;

// Input shapes differ on every run, so the arena and the memory patterns would only grow.
const SESSION_OPTIONS: ort.InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  enableCpuMemArena: false,
  enableMemPattern: false,
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

async function createSession(modelPath: string): Promise<OrtInferenceSession> {
  return (await ort.InferenceSession.create(modelPath, SESSION_OPTIONS)) as OrtInferenceSession;
}

export async function loadPaddleEngine(paths: ModelPaths): Promise<PaddleEngine> {
  const runtime = ort as unknown as OrtModule;
  const [detectionSession, recognitionSession, dictionary] = await Promise.all([
    createSession(paths.detectionPath),
    createSession(paths.recognitionPath),
    readFile(paths.dictionaryPath, 'utf8'),
  ]);
  const detection = new DetectionService(runtime, detectionSession, {
    boxScoreThreshold: 0.5,
    unclipRatio: 1.7,
  });
  const recognition = new RecognitionService(runtime, recognitionSession, {
    charactersDictionary: ['', ...dictionary.replace(/\r?\n$/, '').split(/\r?\n/), ' '],
    imageWidth: 2 * LINE_HEIGHT,
  });

  return {
    async detectText(image, pixelCount) {
      const scale = Math.sqrt(pixelCount / (image.width * image.height));
      const maxSideLength = Math.round(Math.max(image.width, image.height) * scale);
      const boxes = await detection.run(normalizeInputToRgb(image), { maxSideLength });
      return boxes.flatMap(({ points }) => (points ? [points] : []));
    },
    async readLine(crop) {
      const width = Math.min(MAX_LINE_WIDTH, Math.ceil((crop.width * LINE_HEIGHT) / crop.height));
      const line = normalizeInputToRgb(crop.resize({ width, height: LINE_HEIGHT }));
      // One box per call, because the service pads every box of a call to the widest one.
      const [result] = await recognition.run(line, [{ x: 0, y: 0, width, height: LINE_HEIGHT }]);
      return { text: result?.text ?? '', confidence: result?.confidence ?? 0 };
    },
  };
}
