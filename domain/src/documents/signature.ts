import { z } from 'zod';

/** The coordinate space of every signature, and the pen's width in it. */
export const SIGNATURE_BOX = { width: 600, height: 300, strokeWidth: 5 } as const;

export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;

const MAX_PATH_LENGTH = 60_000;
/** In `SIGNATURE_BOX` units. A tap or an accidental touch is shorter. */
const MIN_STROKE_LENGTH = 80;

/** Sums the line segments of `path` that lie inside `SIGNATURE_BOX`. */
function calculateStrokeLength(path: string): number {
  let length = 0;
  let previous = { x: 0, y: 0, isInside: false };
  for (const command of path.split(/(?=[ML])/)) {
    const [x = 0, y = 0] = command.slice(1).split(' ').map(Number);
    const isInside = x <= SIGNATURE_BOX.width && y <= SIGNATURE_BOX.height;
    if (command.startsWith('L') && isInside && previous.isInside) {
      length += Math.hypot(x - previous.x, y - previous.y);
    }
    previous = { x, y, isInside };
  }
  return length;
}

/** SVG path data of absolute `M` and `L` commands with integer coordinates, so it cannot hold markup. */
export const signatureImage = z
  .string()
  .max(MAX_PATH_LENGTH, { error: 'signature_too_long', abort: true })
  .regex(/^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})*)*$/, { error: 'invalid', abort: true })
  .refine((path) => calculateStrokeLength(path) >= MIN_STROKE_LENGTH, 'signature_empty')
  .meta({ examples: ['M60 80L240 200L420 90'] });
