import { expect, test } from '@playwright/test';
import { createSnapshot, requireTemplate } from '../../dev/samples/support/seedLetter';
import { PAGE_MARGIN_MM } from '../../src/config/printPage';
import { builtInContent } from '../../src/services/content/contentRepository';
import { renderLetterHtml } from '../../src/utils/letters/renderLetterHtml';
import {
  createCompleteFields,
  LETTER_DATE,
  listChoiceVariants,
  reduceToRequiredFields,
} from '../support/letterVariants';

const PIXELS_PER_MM = 96 / 25.4;
const POINTS_PER_MM = 72 / 25.4;

async function loadLetter(page, template, fields) {
  await page.setContent(renderLetterHtml(createSnapshot(template, fields, LETTER_DATE).german));
}

function listPageSizesMm(pdf) {
  return [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(([, ...lengths]) =>
    lengths.map((lengthPoints) => Math.round(lengthPoints / POINTS_PER_MM)),
  );
}

for (const template of builtInContent.letters) {
  test(`prints each wording of ${template.id} on one A4 page`, async ({ page }) => {
    const branchingFields = template.fields.filter(({ id }) => template.germanBody.includes(`#if ${id}=`));
    const variants = listChoiceVariants(template, branchingFields);

    for (const [index, fields] of [...variants, reduceToRequiredFields(template, variants[0])].entries()) {
      await loadLetter(page, template, fields);
      const path = `output/letters/${template.id}-${index + 1}.pdf`;
      const pdf = await page.pdf({ path, preferCSSPageSize: true });

      expect.soft(listPageSizesMm(pdf), path).toEqual([[210, 297]]);
    }
  });
}

test('starts the recipient 25 mm from the left edge and 62.7 mm from the top, as DIN 5008 form B does', async ({
  page,
}) => {
  const template = requireTemplate('deposit');
  await loadLetter(page, template, createCompleteFields(template));

  const { x, y } = await page.locator('.recipient').boundingBox();

  expect([x, y].map((offset) => (PAGE_MARGIN_MM + offset / PIXELS_PER_MM).toFixed(1))).toEqual([
    '25.0',
    '62.7',
  ]);
});
