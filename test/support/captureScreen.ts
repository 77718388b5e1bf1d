import { expect, test } from '@playwright/test';
import { getMaxFontScale, typography } from '../../src/theme/typography';
import { listSeriousViolations } from './accessibility';

const LAYOUT_DELAY_MS = 350;
const MAX_CAPTURE_HEIGHT = 2400;

/** A browser has no system text size, so this applies each text style's maximum scale to the DOM. */
async function applyLargeText(page) {
  const scales = Object.fromEntries(
    Object.values(typography).map(({ fontSize }) => [`${fontSize}px`, getMaxFontScale(fontSize)]),
  );
  await page.evaluate((scalesByFontSize) => {
    const elements = [
      ...document.querySelectorAll(':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])'),
    ];
    const originalSizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of originalSizes) {
      const scale = scalesByFontSize[fontSize] ?? 1;
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, scales);
}

function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function waitForLayout(page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (test.info().project.name !== 'large-text') return;
  await applyLargeText(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Writes output/screenshots/<project>/<name>.png and fails on a serious accessibility violation.
 * `isFullLength` extends the viewport to show the scrolled content too.
 */
export async function captureScreen(page, name, { isFullLength = false } = {}) {
  const projectName = test.info().project.name;
  const viewport = page.viewportSize();
  await waitForLayout(page);
  if (isFullLength) {
    const height = Math.min(viewport.height + (await measureHiddenHeight(page)), MAX_CAPTURE_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await waitForLayout(page);
  }
  await page.screenshot({ path: `output/screenshots/${projectName}/${name}.png` });
  if (projectName !== 'large-text') expect.soft(await listSeriousViolations(page), name).toEqual([]);
  await page.setViewportSize(viewport);
}
