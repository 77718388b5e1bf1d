import { createFakePhotoResizer } from '../../../dev/fakes/fakePhotoResizer';
import { createFakePrinter } from '../../../dev/fakes/fakePrinter';
import { seedReceipt } from '../../../dev/samples/support/seedReceipt';
import { exportClaimPdf } from '../../../src/services/claims/exportClaimPdf';
import { listConsecutiveDates } from '../../../src/utils/calendar/isoDate';
import { buildTestClaim, rules } from '../../support/claimFixtures';
import { createStorageDependencies } from '../../support/testDatabase';

async function exportClaim(seeds, photoResizer = undefined) {
  const storage = await createStorageDependencies();
  const { fileStore } = storage;
  const printer = createFakePrinter(fileStore);
  const claim = buildTestClaim({
    stay: { allowance: 'tqsa' },
    receipts: seeds.map((seed) => seedReceipt(storage, seed)),
  });
  const fractions = [];
  const result = await exportClaimPdf(
    { fileStore, printer, photoResizer: photoResizer ?? createFakePhotoResizer(fileStore) },
    rules,
    claim,
    (fraction) => fractions.push(fraction),
  );
  return { result, fractions, html: printer.renderedHtml[0] };
}

const THREE_PHOTOS = [
  { kind: 'lodging', photoCount: 1 },
  { kind: 'dinner', photoCount: 2 },
];

test('embeds three images for a claim with three photos', async () => {
  const { html } = await exportClaim(THREE_PHOTOS);

  expect(html.match(/<img [^>]*src="data:image\/jpeg;base64,\/9j\//g)).toHaveLength(3);
});

test('captions each photo with the number of its receipt', async () => {
  const { html } = await exportClaim(THREE_PHOTOS);

  expect(html.match(/[^>]+(?=<\/figcaption>)/g)).toEqual([
    '#1 · Lodging · Jun 15, 2027 · $42.50',
    '#2 · Dinner · Jun 15, 2027 · $42.50 · Photo 1 of 2',
    '#2 · Dinner · Jun 15, 2027 · $42.50 · Photo 2 of 2',
  ]);
});

test('reports progress for each photo and for the rendering', async () => {
  expect((await exportClaim(THREE_PHOTOS)).fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('flags a photo that is gone', async () => {
  const { html } = await exportClaim([{ photoPaths: ['receipt-photos/gone.jpg'] }]);

  expect(html).toContain('#1 · Dinner · Jun 15, 2027 · $42.50 · Photo missing');
});

test('refuses more photo data than the renderer can hold', async () => {
  const { result } = await exportClaim([{ photoCount: 5, photoBytes: new Uint8Array(2_200_000) }]);

  expect(result).toBe('tooManyPhotos');
});

test('reduces the photos of a month with four receipts a day until all of them fit', async () => {
  const seeds = listConsecutiveDates('2027-06-15', 30).flatMap((date) =>
    Array(4).fill({ date, photoCount: 1 }),
  );
  // 150 KB at 1000 px, in proportion to the area.
  const photoResizer = {
    readResizedBase64: async (_, longEdgePixels) => 'A'.repeat(longEdgePixels ** 2 / 5),
  };

  const { html } = await exportClaim(seeds, photoResizer);

  expect(html.match(/<img /g)).toHaveLength(120);
});
