import { expect, test } from '@playwright/test';
import { SCENARIOS } from '../../dev/scenarios';
import { enlargeText, openScenario } from '../../scripts/support/scenarioPage';

function openNamedScenario(page, name) {
  return openScenario(page, process.env.PREVIEW_URL, name, SCENARIOS.get(name));
}

/** Runs in the page. Returns the texts that leave the screen or their own box, outside the scrolling chart. */
function listClippedTexts() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[role="slider"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.textContent);
}

for (const name of ['good', 'rain-coming-alternative', 'stale', 'after-dark']) {
  test(`${name}: both outlook figures are above the banner without scrolling`, async ({ page }) => {
    await openNamedScenario(page, name);

    const figure = await page.getByLabel(/^Total rainfall/).boundingBox();
    const banner = await page.getByLabel('Advertisement').boundingBox();

    expect(figure.y + figure.height).toBeLessThanOrEqual(banner.y);
  });
}

const LARGE_TEXT_SCENARIOS = [
  'first-run-mode',
  'search-results',
  'hot',
  'long-place-name',
  'days-good-later',
  'day-detail-later',
  'timeline-rain',
  'settings',
  'free-hours',
  'about',
];

for (const name of LARGE_TEXT_SCENARIOS) {
  test(`${name}: no text is clipped at 320 points with the largest text`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openNamedScenario(page, name);

    await enlargeText(page);

    await expect.poll(() => page.evaluate(listClippedTexts)).toEqual([]);
  });
}

test('the timeline scrolls to an hour that the next button selects', async ({ page }) => {
  await openNamedScenario(page, 'timeline-dry');

  for (let step = 0; step < 14; step += 1) await page.getByRole('button', { name: 'Next hour' }).click();

  await expect(page.getByTestId('hour-14')).toBeInViewport({ ratio: 0.9 });
});

test('tapping the overview strip scrolls the timeline there', async ({ page }) => {
  await openNamedScenario(page, 'timeline-dry');

  await page.getByTestId('timeline-overview').click();

  await expect(page.getByTestId('hour-24')).toBeInViewport({ ratio: 0.9 });
});
