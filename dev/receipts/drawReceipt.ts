import { resolvePackagePath } from '@hakobicho/backend/core/paths';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import sharp from 'sharp';

/** One cell is centred, and two are a label and its amount. */
export type ReceiptLine = [text: string] | [label: string, amount: string];

interface PhotoOptions {
  /** Degrees clockwise. */
  rotation?: number;
  exifOrientation?: number;
}

const TEMPLATE = `
#set page(width: 640pt, height: auto, margin: 44pt, fill: rgb("#f4f2ec"))
#set text(font: "Noto Sans JP", size: 27pt, lang: "ja", fill: rgb("#2b2b30"))
#set par(spacing: 0.8em)
#for (index, line) in json(bytes(sys.inputs.lines)).enumerate() {
  if index == 0 { align(center, text(size: 44pt, line.at(0))) }
  else if line.len() == 1 { align(center, line.at(0)) }
  else { par[#line.at(0) #h(1fr) #line.at(1)] }
}`;
const TABLE_COLOUR = '#5b4a3c';
const TABLE_MARGIN = 90;

const compiler = NodeCompiler.create({
  fontArgs: [{ fontPaths: [resolvePackagePath('@expo-google-fonts/noto-sans-jp', '400Regular')] }],
});

/** Draws a JPEG that resembles a slightly tilted and blurred photo of a receipt on a table. */
export function drawReceipt(
  lines: ReceiptLine[],
  { rotation = 3, exifOrientation = 1 }: PhotoOptions = {},
): Promise<Buffer> {
  const svg = compiler.plainSvg({ mainFileContent: TEMPLATE, inputs: { lines: JSON.stringify(lines) } });
  return sharp(Buffer.from(svg))
    .rotate(rotation, { background: TABLE_COLOUR })
    .extend({
      top: TABLE_MARGIN,
      bottom: TABLE_MARGIN,
      left: TABLE_MARGIN,
      right: TABLE_MARGIN,
      background: TABLE_COLOUR,
    })
    .blur(0.7)
    .withMetadata({ orientation: exifOrientation })
    .jpeg({ quality: 70 })
    .toBuffer();
}
