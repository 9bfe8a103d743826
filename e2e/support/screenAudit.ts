import AxeBuilder from '@axe-core/playwright';
import type { AppDriver } from './appDriver';
import { expect, test } from './fixtures';

/** The text that extends past the side of the screen, outside any horizontal scroller. Runs in the page. */
function findOverflowingText() {
  const isInScroller = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      (element) => element.getBoundingClientRect().right > window.innerWidth + 1 && !isInScroller(element),
    )
    .map((element) => element.textContent);
}

export async function openScreen(app: AppDriver, path: string) {
  await app.open(path);
  await expect(app.page.getByRole('heading').first(), path).toBeVisible();
  await expect(app.page.getByRole('progressbar', { name: /^(読み込み中|Loading)$/ }), path).toHaveCount(0);
}

/** Opens `path` from a cold start, saves a screenshot under test-results, and checks accessibility and layout. */
export async function auditScreen(app: AppDriver, path: string) {
  const { page } = app;
  await openScreen(app, path);
  const fileName = path
    .slice(1)
    .replace(/[0-9a-f-]{36}/g, 'id')
    .replace(/\W/g, '-');
  await page.screenshot({ path: test.info().outputPath(`${fileName}.png`) });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      `axe on ${path}`,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(findOverflowingText), `overflow on ${path}`).toEqual([]);
}
