// Draws the app icon, the adaptive icon and the splash image into assets/.

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';
import { BRAND_MARK_SEGMENTS } from '../constants/brandMark';
import { PALETTES } from '../constants/theme';
import { buildRingPaths } from '../lib/charts/ringGeometry';

const IMAGE_SIZE = 1024;
const RING_SIZE = { diameter: 100, thickness: 15 };
const PALETTE = PALETTES.dark;

/** `markShare` is the ring's diameter as a fraction of the image. Android masks all but 61 %. */
const IMAGES = [
  { path: 'assets/icon.png', markShare: 0.7, background: PALETTE.background },
  { path: 'assets/adaptive-icon.png', markShare: 0.48, background: 'transparent' },
  { path: 'assets/splash-icon.png', markShare: 0.8, background: 'transparent' },
];

function buildMarkSvg(markShare: number): string {
  const viewSize = RING_SIZE.diameter / markShare;
  const paths = buildRingPaths(
    BRAND_MARK_SEGMENTS.map((segment) => segment.value),
    RING_SIZE,
  );
  const ring = BRAND_MARK_SEGMENTS.map(
    ({ color }, index) => `<path d="${paths[index]}" fill="${PALETTE[color]}"/>`,
  );
  const percentSign = `<g fill="none" stroke="${PALETTE.textPrimary}" stroke-width="4.6" stroke-linecap="round">
    <circle cx="-10.5" cy="-9.5" r="5"/><circle cx="10.5" cy="9.5" r="5"/><path d="M10.5,-15 L-10.5,15"/>
  </g>`;
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return `<svg viewBox="${viewBox}" style="display: block">${ring.join('')}${percentSign}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, markShare, background } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; background: ${background}">${buildMarkSvg(markShare)}</body>`,
    );
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void generateIcons();
