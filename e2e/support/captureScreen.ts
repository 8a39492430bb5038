import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_WIDTH = 320;
const MAX_HEIGHT = 1_400;
const LAYOUT_DELAY_MS = 350;

/**
 * Checks the screen with axe in both themes, and writes screenshots/<name>.png. From the left it
 * shows: light at phone size, dark at full length, and 320 points wide with 200% text.
 */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const spinners = page.getByRole('progressbar').filter({ has: page.locator('svg') });
  await expect(spinners).toHaveCount(0);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const images = [await page.screenshot({ path: `${OUTPUT_DIRECTORY}/light/${name}.png` })];
  await checkAccessibility(page, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  images.push(await captureFullLength(page, PHONE_VIEWPORT.width));
  await checkAccessibility(page, name);
  await page.emulateMedia({ colorScheme: 'light' });

  const largeTextStyle = await doubleTextSize(page);
  images.push(await captureFullLength(page, SMALL_PHONE_WIDTH));
  await largeTextStyle.evaluate((element) => element.parentNode?.removeChild(element));
  await page.setViewportSize(PHONE_VIEWPORT);

  await combineImages(page, images, `${OUTPUT_DIRECTORY}/${name}.png`);
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

async function captureFullLength(page: Page, width: number) {
  await page.setViewportSize({ width, height: PHONE_VIEWPORT.height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const overflowHeight = await page
    .locator('div')
    .evaluateAll((elements) =>
      Math.max(0, ...elements.map((element) => element.scrollHeight - element.clientHeight)),
    );
  await page.setViewportSize({
    width,
    height: Math.min(PHONE_VIEWPORT.height + overflowHeight, MAX_HEIGHT),
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot();
}

/** A browser has no system text size. As on a phone, icons and the tab bar do not grow. */
export function doubleTextSize(page: Page) {
  const textRules = Array.from({ length: 80 }, (_, size) => {
    const selector = `[style*="font-size: ${size}px"]:not([style*="material-community"], nav *)`;
    return `${selector} { font-size: ${2 * size}px !important; line-height: 1.3 !important }`;
  });
  const inputRule = 'input, textarea, select { font-size: 34px !important }';
  return page.addStyleTag({ content: [...textRules, inputRule].join('\n') });
}

async function combineImages(page: Page, images: Buffer[], path: string) {
  const canvasPage = await page.context().newPage();
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await canvasPage.setContent(
    `<body style="margin: 0; width: max-content; display: flex; align-items: start; gap: 12px; background: grey">${imageTags.join('')}`,
  );
  await canvasPage.screenshot({ path, fullPage: true });
  await canvasPage.close();
}
