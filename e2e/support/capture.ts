import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_TIMEOUT_MS = 500;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

interface CaptureOptions {
  /** Makes the viewport this tall, to show a whole scrolling screen. */
  height?: number;
}

/** Saves screenshots/<name>.<width>.<scheme>.png at both widths, light and dark. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  // The loading indicator appears after a short delay.
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.getByLabel('Loading', { exact: true }).first().waitFor({ state: 'hidden' });
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height: options.height ?? height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${width}.${colorScheme}.png` });
    }
  }
  await page.setViewportSize({ width: 390, height: 844 });
}

/** Imitates the system's large text setting, which a browser lacks, on the current screen. */
export async function enlargeText(page: Page, scale = 1.35) {
  await page.evaluate((factor) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    elements.forEach((element, index) => {
      element.style.fontSize = `${sizes[index].fontSize * factor}px`;
      element.style.lineHeight = `${sizes[index].lineHeight * factor}px`;
    });
  }, scale);
}
