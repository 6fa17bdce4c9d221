// The default dev entry, with sample weather, the real gazetteer and the browser's storage.
import { expect, test } from '@playwright/test';

const previewUrl = process.env.PREVIEW_URL;
let errors;
let foreignRequestUrls;

test.beforeEach(async ({ page }) => {
  errors = [];
  foreignRequestUrls = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('request', (request) => !request.url().startsWith(previewUrl) && foreignRequestUrls.push(request.url()));
  await page.clock.install({ time: new Date('2026-05-12T11:10:00Z') });
  await page.goto(previewUrl);
});

test.afterEach(() => {
  expect(errors).toEqual([]);
  expect(foreignRequestUrls).toEqual([]);
});

async function completeFirstRun(page) {
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Search a place' }).click();
  await page.getByRole('searchbox').fill(' münchen ');
  await page.getByRole('button', { name: 'Munich, Bavaria, Germany' }).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

test('first run leads to advice in the local time of the chosen place', async ({ page }) => {
  await completeFirstRun(page);

  await expect(page.getByText('Good now')).toBeVisible();
  await expect(page.getByText('13:15–14:15')).toBeVisible();
});

test('the weather is marked as a sample', async ({ page }) => {
  await expect(page.getByText('Sample weather, not a real forecast')).toBeVisible();
});

test('Days opens a day', async ({ page }) => {
  await completeFirstRun(page);

  await openTab(page, 'Days');
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await expect(page.getByText('Wednesday, 13 May')).toBeVisible();
});

test('Timeline steps to the next hour', async ({ page }) => {
  await completeFirstRun(page);

  await openTab(page, 'Timeline');
  await page.getByRole('button', { name: 'Next hour' }).click();
  await expect(page.getByRole('heading', { name: 'Today 14:00' })).toBeVisible();
});

test('Settings opens About', async ({ page }) => {
  await completeFirstRun(page);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'About and limits' }).click();
  await expect(page.getByText('How the advice is decided')).toBeVisible();
});

test('a changed setting survives a reload', async ({ page }) => {
  await completeFirstRun(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Longer wash' }).click();

  await page.reload();

  await expect(page.getByText('13:15–14:20')).toBeVisible();
});

test('the menu opens a scenario', async ({ page }) => {
  await page.getByRole('button', { name: /Scenarios/ }).click();

  await page.getByRole('button', { name: 'wind', exact: true }).click();

  await expect(page.getByText('Too windy until 14:00.')).toBeVisible();
});
