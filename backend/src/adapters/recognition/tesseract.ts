import type { TextBox } from '@hakobicho/domain/receipts/rows';
import type { Image } from 'paddleocr';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { resolvePackagePath } from '../../core/paths';

export type JapaneseLineReader = (crop: Image) => Promise<TextBox['japanese']>;

const LINE_HEIGHT = 56;
const MARGIN = 12;
/** Requesting `debug` keeps the engine's diagnostics off stderr. */
const OUTPUT_FORMATS = { text: true, debug: true };

/** The packaged PaddleOCR model is Chinese and has no kana, so names are read again with Tesseract. */
export async function loadJapaneseLineReader(): Promise<JapaneseLineReader> {
  // Without a local `langPath`, Tesseract downloads its data.
  const worker = await Tesseract.createWorker('jpn', Tesseract.OEM.LSTM_ONLY, {
    langPath: resolvePackagePath('@tesseract.js-data/jpn', '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE, user_defined_dpi: '300' });

  return async ({ data, width, height }) => {
    const line = await sharp(data, { raw: { width, height, channels: 1 } })
      .resize({ height: LINE_HEIGHT })
      .normalise({ lower: 2, upper: 60 })
      .png()
      .toBuffer();
    const margins = { top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' };
    const { data: page } = await worker.recognize(
      await sharp(line).extend(margins).toBuffer(),
      {},
      OUTPUT_FORMATS,
    );
    return { text: page.text.trim(), confidence: page.confidence / 100 };
  };
}
