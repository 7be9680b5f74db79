import path from 'node:path';
import type { Page } from 'playwright-core';
import { getMessages } from '@/i18n/catalog';
import type { BrowserSession } from '../browser/browser-session';
import { evaluateSession } from '../browser/evaluate-session';
import { findClippedText } from './clipped-text';
import type { ScreenState } from './screen-state';
import type { Variant } from './variants';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const LOAD_TIME = '2027-01-11T10:00:00Z';
const PAUSE_TIME = '2027-01-11T11:00:00Z';
/** Longer than every transition of the app. */
const STEP_DURATION_MS = 500;
/** Each pass delivers one generation of `onLayout` events. */
const LAYOUT_PASS_COUNT = 3;
const LAYOUT_PASS_DURATION_MS = 20;

export interface Capture {
  state: ScreenState;
  variants: Variant[];
}

export interface CaptureResult {
  errors: string[];
  clippedTexts: string[];
}

export function getFileName(state: ScreenState, variant: Variant): string {
  return `${state.name}.${variant.name}.png`;
}

/** Stops the simulator's clock and the page's timers, so that a state does not change during a slow capture. */
async function openPausedPreview(page: Page): Promise<void> {
  await page.clock.install({ time: LOAD_TIME });
  await page.goto('/');
  await evaluateSession(page, ({ timeControl }) => timeControl.setTimeScale(0));
  // An icon is a private-use character, which renders only after its font has loaded.
  await page
    .locator('#app')
    .getByText(/[\ue000-\uf8ff]/)
    .first()
    .waitFor();
  await page.clock.pauseAt(PAUSE_TIME);
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { windowSize, timeOfDay, language } = variant;
  await page.setViewportSize({ width: windowSize.width, height: windowSize.height });
  await evaluateSession(
    page,
    ({ systemSettings, fakes }, settings) => {
      systemSettings.setState(settings);
      // The car's row titles keep the language that they had at connection.
      fakes.carDisplay.setConnected(false);
      fakes.carDisplay.setConnected(true);
    },
    { timeOfDay, language },
  );
}

async function waitForLayout(page: Page): Promise<void> {
  for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex++) {
    // A new observer reports in the next rendered frame, also while the page's timers are paused.
    await page.evaluate(
      () =>
        new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
    );
    await page.clock.runFor(LAYOUT_PASS_DURATION_MS);
  }
}

async function captureVariant(page: Page, state: ScreenState, variant: Variant): Promise<string[]> {
  await applyVariant(page, variant);
  await waitForLayout(page);

  const root = page.locator(variant.selector ?? '#root');
  const expectedText = state.expectedText(getMessages(variant.language));
  const textElement = root.getByText(expectedText).filter({ visible: true }).last();
  await textElement.waitFor();
  if (state.isScrolled) {
    await textElement.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  const fileName = getFileName(state, variant);
  await (variant.selector ? root : page).screenshot({
    path: path.join(OUTPUT_DIRECTORY, fileName),
    animations: 'disabled',
    style: '#simulator-button { display: none }',
  });
  return (await findClippedText(root)).map((description) => `${fileName}: ${description}`);
}

/** Reaches the state once, then changes the size, theme and language around it for each variant. */
export async function captureState(
  session: BrowserSession,
  { state, variants }: Capture,
): Promise<CaptureResult> {
  const { width, height } = variants[0]!.windowSize;
  const { page, consoleProblems } = await session.createPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
  });
  const clippedTexts: string[] = [];
  try {
    await openPausedPreview(page);
    for (const runStep of state.steps) {
      await runStep(page);
      await page.clock.runFor(STEP_DURATION_MS);
    }
    for (const variant of variants) {
      clippedTexts.push(...(await captureVariant(page, state, variant)));
    }
  } catch (error) {
    consoleProblems.push(String(error));
  }
  await page.close();
  const errors = [...new Set(consoleProblems)].map((problem) => `${state.name}: ${problem}`);
  return { errors, clippedTexts };
}
