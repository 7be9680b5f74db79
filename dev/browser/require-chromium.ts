import { findChromium } from './chromium';

/** Jest's global set-up for the browser tests: one line on a missing Chromium, not a failure per test. */
export default function requireChromium(): void {
  try {
    findChromium(process.env);
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
