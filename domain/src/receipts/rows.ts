interface Point {
  x: number;
  y: number;
}

/** One run of text that the OCR engine detected. */
export interface TextBox {
  text: string;
  /** Between 0 and 1. */
  confidence: number;
  /** Clockwise from the top left. */
  corners: [Point, Point, Point, Point];
  /** A second result from the engine that knows kana. Only some boxes have one. */
  japanese?: { text: string; confidence: number };
}

/** The boxes of one printed line, from left to right. */
export type TextRow<Box extends TextBox = TextBox> = Box[];

const SAME_ROW_HEIGHT_RATIO = 0.55;
const SLOPE_SAMPLE_COUNT = 5;

const getDistance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

export const getBoxWidth = ({ corners }: Pick<TextBox, 'corners'>): number =>
  getDistance(corners[0], corners[1]);
export const getBoxHeight = ({ corners }: Pick<TextBox, 'corners'>): number =>
  getDistance(corners[0], corners[3]);

function getCenter({ corners: [topLeft, , bottomRight] }: TextBox): Point {
  return { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
}

/** The median slope of the wide boxes nearest to `y`. It varies along a curled or crumpled receipt. */
function estimateSlope(wideBoxes: TextBox[], y: number): number {
  const slopes = [...wideBoxes]
    .sort((first, second) => Math.abs(getCenter(first).y - y) - Math.abs(getCenter(second).y - y))
    .slice(0, SLOPE_SAMPLE_COUNT)
    .map(({ corners: [left, right] }) => (right.y - left.y) / (right.x - left.x))
    .sort((first, second) => first - second);
  return slopes[Math.floor(slopes.length / 2)] ?? 0;
}

/**
 * Groups boxes into printed lines, from top to bottom, so that a label and its amount share a row.
 * `slopeOffset` is added to the estimated slope of the lines.
 */
export function groupIntoRows<Box extends TextBox>(boxes: Box[], slopeOffset = 0): TextRow<Box>[] {
  const wideBoxes = boxes.filter((box) => getBoxWidth(box) > 3 * getBoxHeight(box));
  const middleX = boxes.reduce((total, box) => total + getCenter(box).x, 0) / boxes.length;
  const items = boxes
    .map((box) => {
      const { x, y } = getCenter(box);
      return { box, x, y: y - (estimateSlope(wideBoxes, y) + slopeOffset) * (x - middleX) };
    })
    .sort((first, second) => first.y - second.y);

  const rows: (typeof items)[] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    const isSameRow = lastRow?.every((other) => {
      const height = Math.min(getBoxHeight(item.box), getBoxHeight(other.box));
      const isStacked =
        Math.abs(item.x - other.x) < Math.max(getBoxWidth(item.box), getBoxWidth(other.box)) / 2;
      return !isStacked && item.y - other.y < height * SAME_ROW_HEIGHT_RATIO;
    });
    if (lastRow && isSameRow) lastRow.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x).map(({ box }) => box));
}
