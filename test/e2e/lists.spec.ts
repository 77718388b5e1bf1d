import { expect, test } from '@playwright/test';
import content from '../../src/config/contentBundle.json';
import { groupTermsByInitial } from '../../src/utils/guides/groupTermsByInitial';
import { clickTab, findControl, openPreview } from '../support/previewPage';

// Jest has no layout or frames, so virtualization and the order of renders are tested here.
const samples = ['seedUsualHousehold'];

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 60_000 });
}

test('the receipt log unmounts the days that it has scrolled past', async ({ page }) => {
  await openPreview(page, '/money?section=receipts', { samples });

  await scrollUntilVisible(page, findControl(page, 'heading', 'Sat, Apr 24'));

  await expect(findControl(page, 'heading', 'Sat, May 15')).toHaveCount(0);
});

test('a list with a search field scrolls to its last row', async ({ page }) => {
  const lastRow = page.getByText(groupTermsByInitial(content.glossary).at(-1).items.at(-1).term, {
    exact: true,
  });
  await openPreview(page, '/glossary', { samples });

  await scrollUntilVisible(page, lastRow);

  await expect(lastRow).toBeInViewport();
});

test('pressing the selected tab scrolls its list to the top', async ({ page }) => {
  await openPreview(page, '/money?section=receipts', { samples });
  await scrollUntilVisible(page, findControl(page, 'heading', 'Sat, Apr 24'));

  await clickTab(page, 'Money');

  await expect(page.getByText('estimated claim')).toBeInViewport();
});

test('a check mark does not flicker between the tap and the stored result', async ({ page }) => {
  await openPreview(page, '/checklist', { samples });
  const checkbox = findControl(page, 'checkbox', 'Errand for 2027-05-26');
  const checkedValues = await checkbox.evaluateHandle((element) => {
    const values = [];
    new MutationObserver(() => values.push(element.ariaChecked)).observe(element, {
      attributeFilter: ['aria-checked'],
    });
    return values;
  });

  await checkbox.click();
  await page.getByText('15 of').waitFor();

  expect(await checkedValues.jsonValue()).toEqual(['true']);
});
