import { afterAll, expect, it } from 'vitest';
import { createPdfRenderer } from '../src/adapters/pdf';

const renderer = createPdfRenderer();
afterAll(() => renderer.close());

it('embeds the emoji font for a character that the Japanese font lacks', async () => {
  const bytes = await renderer.render({ title: '備考', blocks: [{ type: 'text', text: '配送 🚚' }] });
  expect(Buffer.from(bytes).includes('NotoEmoji')).toBe(true);
});
