/** Redraws the app icon and splash images in assets/: `npx tsx dev/scripts/drawIcons.ts`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

import { findChromium } from './lib/chromium';
import { PROJECT_DIRECTORY } from './lib/environment';

const SIZE = 1024;
const PIN_PATH =
  'M0 300C-70 215-205 95-205-65a205 205 0 0 1 410 0C205 95 70 215 0 300Z' +
  'M0-185a120 120 0 0 0 0 240a120 120 0 0 0 0-240Z';

interface IconImage {
  name: string;
  ink: string;
  background: string;
  /** Android masks everything outside the middle 61% of an adaptive icon. */
  scale: number;
}

const IMAGES: IconImage[] = [
  { name: 'icon', ink: DARK_COLORS.ink, background: LIGHT_COLORS.ink, scale: 1 },
  { name: 'adaptive-icon', ink: DARK_COLORS.ink, background: 'transparent', scale: 0.72 },
  { name: 'splash-light', ink: LIGHT_COLORS.ink, background: 'transparent', scale: 1 },
  { name: 'splash-dark', ink: DARK_COLORS.ink, background: 'transparent', scale: 1 },
];

function buildHtml({ ink, background, scale }: IconImage): string {
  return `<body style="margin:0;background:${background}">
    <svg viewBox="${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}" style="display:block">
      <g transform="scale(${scale})">
        <circle r="400" fill="none" stroke="${ink}" stroke-opacity="0.45" stroke-width="20"
          stroke-linecap="round" pathLength="360" stroke-dasharray="0 10"/>
        <path d="${PIN_PATH}" fill="${ink}" fill-rule="evenodd"/>
        <circle cy="-65" r="76" fill="${LIGHT_COLORS.accent}"/>
      </g>
    </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const image of IMAGES) {
    await page.setContent(buildHtml(image));
    const outputPath = path.join(PROJECT_DIRECTORY, 'assets', `${image.name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: image.background === 'transparent' });
  }
  await browser.close();
}

void drawIcons();
