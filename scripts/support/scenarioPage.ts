import type { Locator, Page } from '@playwright/test';
import type { Scenario, Step } from '../../dev/scenarios/scenario';
import { TYPOGRAPHY } from '../../src/theme/tokens';

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--font-render-hinting=none',
];

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

async function performStep(page: Page, step: Step): Promise<void> {
  if ('type' in step) return page.getByRole('searchbox').fill(step.type);
  if ('hourIndex' in step) return page.getByTestId(`hour-${step.hourIndex}`).click();
  const control = page
    .getByLabel(step.press, { exact: true })
    .or(page.getByRole('button', { name: step.press, exact: true }));
  return control.click();
}

export function findExpectedText(page: Page, { expectedText }: Scenario): Locator {
  return page.getByText(expectedText).filter({ visible: true }).first();
}

/** Opens the scenario with a phone's safe areas, performs its steps and waits for its text. */
export async function openScenario(page: Page, baseUrl: string, name: string, scenario: Scenario): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(`${baseUrl}/?scenario=${name}&menu=hidden`);
  for (const step of scenario.steps ?? []) await performStep(page, step);
  await findExpectedText(page, scenario).waitFor();
}

/** A browser has no system font scale, so this enlarges each text style as a phone set to 200% does. */
export async function enlargeText(page: Page): Promise<void> {
  const rules = Object.values(TYPOGRAPHY).map(
    ({ fontSize, lineHeight, maxScale }) =>
      `[style*="font-size: ${fontSize}px"] { font-size: ${fontSize * maxScale}px !important; line-height: ${lineHeight * maxScale}px !important; }`,
  );
  await page.addStyleTag({ content: rules.join('\n') });
}
