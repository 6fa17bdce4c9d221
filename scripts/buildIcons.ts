// Renders the app icons and splash images into assets/.
import path from 'node:path';
import { chromium } from '@playwright/test';
import {
  CANVAS_SIZE,
  DARK_PALETTE,
  drawBackground,
  drawForeground,
  drawScene,
  drawSilhouette,
  LIGHT_PALETTE,
  scaleArtwork,
  type Palette,
} from './icons/artwork';
import { findChromium } from './support/findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

/** Keeps the car inside the safe zone of an adaptive icon, a circle of 66 dp on a canvas of 108 dp. */
const ADAPTIVE_SCALE = 0.63;

/** Android 12 and later mask the splash image to a circle, so the image is one on both platforms. */
function drawSplash(palette: Palette): string {
  const radius = CANVAS_SIZE / 2;
  return `
    <clipPath id="disc"><circle cx="${radius}" cy="${radius}" r="${radius}"/></clipPath>
    <g clip-path="url(#disc)">${scaleArtwork(drawScene(palette), 0.94)}</g>`;
}

const BLACK_BACKGROUND = '<rect width="100%" height="100%"/>';

const IMAGES = [
  { name: 'icon', isOpaque: true, content: drawScene(LIGHT_PALETTE) },
  { name: 'icon-dark', isOpaque: true, content: drawScene(DARK_PALETTE) },
  { name: 'icon-tinted', isOpaque: true, content: BLACK_BACKGROUND + scaleArtwork(drawSilhouette(), 0.94) },
  { name: 'adaptive-background', isOpaque: true, content: scaleArtwork(drawBackground(LIGHT_PALETTE), ADAPTIVE_SCALE) },
  { name: 'adaptive-foreground', content: scaleArtwork(drawForeground(LIGHT_PALETTE), ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', content: scaleArtwork(drawSilhouette(), 0.56) },
  { name: 'notification-icon', sizePx: 96, content: scaleArtwork(drawSilhouette(), 1.16) },
  { name: 'splash-light', content: drawSplash(LIGHT_PALETTE) },
  { name: 'splash-dark', content: drawSplash(DARK_PALETTE) },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, content, isOpaque = false, sizePx = CANVAS_SIZE } of IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<body style="margin:0"><svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" display="block">${content}</svg></body>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: !isOpaque });
      console.log(`Wrote assets/${name}.png`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
