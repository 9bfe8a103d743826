import { afterAll, expect, it } from 'vitest';
import { createPdfRenderer } from '../src/adapters/pdf';
import { extractPdfText } from './support/pdf';

const renderer = createPdfRenderer();
afterAll(() => renderer.close());

it('embeds the emoji font for a character that the Japanese font lacks', async () => {
  const bytes = await renderer.render({ title: '備考', blocks: [{ type: 'text', text: '配送 🚚' }] });
  expect(Buffer.from(bytes).includes('NotoEmoji')).toBe(true);
});

it('keeps voiced and unvoiced half-width kana distinct in copied text', async () => {
  const bytes = await renderer.render({ title: '振込先', blocks: [{ type: 'text', text: 'ﾔﾏﾀﾞ ﾀﾛｳ' }] });
  expect(await extractPdfText(bytes)).toContain('ﾔﾏﾀﾞﾀﾛｳ');
});
