import { sumBy } from '@hakobicho/domain/money';
import {
  getBoxHeight,
  getBoxWidth,
  groupIntoRows,
  type TextBox,
  type TextRow,
} from '@hakobicho/domain/receipts/rows';
import { Image } from 'paddleocr';
import sharp, { type Sharp } from 'sharp';
import type { PaddleEngine } from './paddle';

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export interface ScannedBox extends TextBox {
  crop: Image;
}

type Corners = TextBox['corners'];

const FIRST_PASS_PIXELS = 600_000;
const SECOND_PASS_PIXELS = 800_000;
/** A receipt has about 50 boxes. The limit bounds the time spent on a photo of a newspaper. */
const MAX_BOX_COUNT = 250;
const ORIENTATION_SAMPLE_COUNT = 5;
const UPRIGHT_CONFIDENCE = 0.9;
const TEXT_MARGIN_RATIO = 0.04;

async function decodeGreyscale(pipeline: Sharp): Promise<Image> {
  const { data, info } = await pipeline.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return new Image(info.width, info.height, 1, data);
}

const getAspectRatio = (corners: Corners): number => getBoxWidth({ corners }) / getBoxHeight({ corners });

/** Tall boxes mean a sideways photo. A few lines read both ways up then tell which end is the top. */
async function detectRotation(engine: PaddleEngine, image: Image, regions: Corners[]): Promise<Rotation> {
  const wideRegions = regions.filter((corners) => getAspectRatio(corners) > 2);
  const tallRegions = regions.filter((corners) => getAspectRatio(corners) < 1 / 2);
  const isSideways = tallRegions.length > wideRegions.length;
  const lines = isSideways ? tallRegions : wideRegions;
  const step = Math.ceil(lines.length / ORIENTATION_SAMPLE_COUNT);
  // `cropRotated` turns a tall crop by 270 degrees.
  const crops = lines.filter((_, index) => index % step === 0).map((corners) => image.cropRotated(corners));

  async function measureConfidence(samples: Image[]): Promise<number> {
    const results = await Promise.all(samples.map(engine.readLine));
    return sumBy(results, ({ confidence }) => confidence) / results.length;
  }

  const confidence = await measureConfidence(crops);
  const isFlipped =
    confidence < UPRIGHT_CONFIDENCE &&
    (await measureConfidence(crops.map((crop) => crop.rotate180()))) > confidence;
  if (isSideways) return isFlipped ? 90 : 270;
  return isFlipped ? 180 : 0;
}

async function readRegions(
  engine: PaddleEngine,
  image: Image,
  regions: Corners[],
): Promise<TextRow<ScannedBox>[]> {
  const boxes: ScannedBox[] = [];
  for (const corners of regions.slice(0, MAX_BOX_COUNT)) {
    const crop = image.cropRotated(corners);
    boxes.push({ ...(await engine.readLine(crop)), corners, crop });
  }
  return groupIntoRows(boxes);
}

export async function scanPhoto(
  engine: PaddleEngine,
  photo: Uint8Array,
): Promise<{ rows: TextRow<ScannedBox>[]; rotation: Rotation }> {
  let image = await decodeGreyscale(sharp(photo));
  let regions = await engine.detectText(image, FIRST_PASS_PIXELS);
  const rotation = await detectRotation(engine, image, regions);
  if (rotation !== 0) {
    image = await decodeGreyscale(sharp(photo).rotate(rotation));
    regions = await engine.detectText(image, FIRST_PASS_PIXELS);
  }
  return { rows: await readRegions(engine, image, regions), rotation };
}

/** The range that covers `values` with a margin, as an offset and a length within `limit`. */
function getPaddedRange(values: number[], limit: number): [number, number] {
  const start = Math.max(0, Math.floor(Math.min(...values) - limit * TEXT_MARGIN_RATIO));
  const end = Math.min(limit, Math.ceil(Math.max(...values) + limit * TEXT_MARGIN_RATIO));
  return [start, end - start];
}

/**
 * Scans the area of `rows` again at a higher resolution and in its brightest colour channel, where the
 * pattern of ticket paper fades and black ink stays.
 */
export async function rescanTextArea(
  engine: PaddleEngine,
  photo: Uint8Array,
  { rows, rotation }: { rows: TextRow[]; rotation: Rotation },
): Promise<TextRow<ScannedBox>[]> {
  const { data, info } = await sharp(photo).rotate(rotation).raw().toBuffer({ resolveWithObject: true });
  const corners = rows.flat().flatMap((box) => box.corners);
  const [left, width] = getPaddedRange(
    corners.map(({ x }) => x),
    info.width,
  );
  const [top, height] = getPaddedRange(
    corners.map(({ y }) => y),
    info.height,
  );
  const area = await sharp(data, { raw: info }).extract({ left, top, width, height }).toBuffer();

  const brightest = new Uint8Array(width * height);
  for (let index = 0; index < brightest.length; index++) {
    const offset = index * info.channels;
    brightest[index] = Math.max(area[offset] ?? 0, area[offset + 1] ?? 0, area[offset + 2] ?? 0);
  }
  const image = await decodeGreyscale(
    sharp(brightest, { raw: { width, height, channels: 1 } })
      .blur(1)
      .normalise({ lower: 1, upper: 60 }),
  );
  return readRegions(engine, image, await engine.detectText(image, SECOND_PASS_PIXELS));
}
