// Renders the images in assets/ from the castle illustration: npx tsx dev/renderAppIcons.ts <chromium path>
import { chromium } from '@playwright/test';
import { landscape } from '../src/theme/landscape';

type IconSpecification = { fileName: string; pixelSize: number; viewBox: string; content: string };

const { skyColors, sun, shapes } = landscape;
const CASTLE_SHAPE_INDEX = 1;

const scene = `
  <linearGradient id="sky" x1="0.5" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="${skyColors[0]}"/><stop offset="1" stop-color="${skyColors[1]}"/>
  </linearGradient>
  <rect width="${landscape.width}" height="${landscape.height}" fill="url(#sky)"/>
  <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sun.fill}"/>
  ${shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('')}`;
const roundScene = `<clipPath id="round"><circle cx="293" cy="76" r="54"/></clipPath><g clip-path="url(#round)">${scene}</g>`;
const castleSilhouette = `<path d="${shapes[CASTLE_SHAPE_INDEX].d}" fill="#FFFFFF"/>`;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', pixelSize: 1024, viewBox: '241 19 104 104', content: scene },
  // Android shows only the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, viewBox: '228 5 130 130', content: scene },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, viewBox: '231 16 130 130', content: castleSilhouette },
  { fileName: 'notification-icon.png', pixelSize: 96, viewBox: '265 46 62 62', content: castleSilhouette },
  { fileName: 'splash-icon.png', pixelSize: 1024, viewBox: '239 22 108 108', content: roundScene },
];

async function renderIcons(executablePath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  for (const { fileName, pixelSize, viewBox, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="${viewBox}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
