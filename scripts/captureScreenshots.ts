// Usage: npm run screenshots -- [--narrow] [--large-text] [--full-height] [--skip-export] [NAME_PATTERN]
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { SCENARIOS } from '../dev/scenarios';
import type { Scenario } from '../dev/scenarios/scenario';
import { findChromium } from './support/findChromium';
import { CHROMIUM_ARGUMENTS, enlargeText, findExpectedText, openScenario } from './support/scenarioPage';
import { exportWebPreview, serveWebPreview } from './support/webPreview';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const SETTLE_TIME_MS = 150;

const flag = { type: 'boolean', default: false } as const;
const { values: options, positionals } = parseArgs({
  options: { narrow: flag, 'large-text': flag, 'full-height': flag, 'skip-export': flag },
  allowPositionals: true,
});
const viewport = options.narrow ? { width: 320, height: 640 } : { width: 390, height: 844 };
const variantNames = (['narrow', 'large-text', 'full-height'] as const).filter((name) => options[name]);
const outputDirectory = `screenshots/${variantNames.join('-') || 'phone'}`;

async function expandViewportToContent(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (div) => getComputedStyle(div).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((div) => div.scrollHeight - div.clientHeight));
  });
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
}

async function captureScenario(page: Page, baseUrl: string, name: string, scenario: Scenario): Promise<void> {
  await page.setViewportSize(viewport);
  await openScenario(page, baseUrl, name, scenario);
  if (options['large-text']) await enlargeText(page);
  if (options['full-height']) await expandViewportToContent(page);
  else await findExpectedText(page, scenario).scrollIntoViewIfNeeded();
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}-${colorScheme}.png` });
  }
}

async function captureScreenshots(): Promise<void> {
  if (!options['skip-export']) exportWebPreview();
  const namePattern = new RegExp(positionals[0] ?? '');
  const scenarios = [...SCENARIOS].filter(([name]) => namePattern.test(name));
  const { url, server } = await serveWebPreview();
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2, reducedMotion: 'reduce' });
    for (const [name, scenario] of scenarios) await captureScenario(page, url, name, scenario);
  } finally {
    await browser.close();
    server.close();
  }
  console.log(`Saved ${scenarios.length * COLOR_SCHEMES.length} screenshots in ${outputDirectory}`);
}

void captureScreenshots();
