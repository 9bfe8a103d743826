import type { Page } from '@playwright/test';

/** Draws a zigzag on the pad of the app or of the signing page, from 10% to 90% of its width. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: '署名欄' });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.1, y + height * 0.5);
  await page.mouse.down();
  for (const [xShare, yShare] of [
    [0.3, 0.2],
    [0.5, 0.8],
    [0.9, 0.3],
  ]) {
    await page.mouse.move(x + width * xShare, y + height * yShare, { steps: 4 });
  }
  await page.mouse.up();
}
