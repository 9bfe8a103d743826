import type { TextBox } from '@hakobicho/domain/receipts/rows';
import type { Image } from 'paddleocr';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { resolvePackagePath } from '../../core/paths';

type LineText = NonNullable<TextBox['japanese']>;

interface ReadOptions {
  segmentation: Tesseract.PSM;
  lineHeight: number;
  blurSigma: number | false;
}

/** The two fail on different lines: blurring joins the dots of thermal print, but merges dense kanji. */
const SHARP_READ: ReadOptions = { segmentation: Tesseract.PSM.SINGLE_LINE, lineHeight: 36, blurSigma: false };
const BLURRED_READ: ReadOptions = { segmentation: Tesseract.PSM.RAW_LINE, lineHeight: 48, blurSigma: 0.8 };
const SUFFICIENT_CONFIDENCE = 0.9;
const MARGINS = { top: 7, bottom: 7, left: 7, right: 7, background: 'white' };
/** Requesting `debug` keeps the engine's diagnostics off stderr. */
const OUTPUT_FORMATS = { text: true, debug: true };

async function prepareLine(
  { data, width, height }: Image,
  { lineHeight, blurSigma }: ReadOptions,
): Promise<Buffer> {
  const line = await sharp(data, { raw: { width, height, channels: 1 } })
    .resize({ height: lineHeight })
    .blur(blurSigma)
    .normalise({ lower: 2, upper: 60 })
    .png()
    .toBuffer();
  return sharp(line).extend(MARGINS).toBuffer();
}

/** The packaged PaddleOCR model is Chinese and has no kana, so names are read again with Tesseract. */
export async function loadJapaneseLineReader(): Promise<(crop: Image) => Promise<LineText>> {
  // Without a local `langPath`, Tesseract downloads its data.
  const worker = await Tesseract.createWorker('jpn', Tesseract.OEM.LSTM_ONLY, {
    langPath: resolvePackagePath('@tesseract.js-data/jpn', '4.0.0_best_int'),
    cacheMethod: 'none',
  });

  async function readLine(crop: Image, options: ReadOptions): Promise<LineText> {
    await worker.setParameters({ tessedit_pageseg_mode: options.segmentation });
    const { data } = await worker.recognize(await prepareLine(crop, options), {}, OUTPUT_FORMATS);
    return { text: data.text.trim(), confidence: data.confidence / 100 };
  }

  return async (crop) => {
    const first = await readLine(crop, SHARP_READ);
    if (first.confidence >= SUFFICIENT_CONFIDENCE) return first;
    const second = await readLine(crop, BLURRED_READ);
    return second.confidence > first.confidence ? second : first;
  };
}
