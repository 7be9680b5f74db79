import type { Page } from 'playwright-core';
import type { SimulatorSession } from '../simulator/session/simulator-session';

/**
 * Runs `callback` inside the page, on the simulator's session. The callback is serialised, so it
 * can use its parameters and no other variable.
 */
export async function evaluateSession<Result, Argument = undefined>(
  page: Page,
  callback: (session: SimulatorSession, argument: Argument) => Result | Promise<Result>,
  argument?: Argument,
): Promise<Result> {
  const sessionHandle = await page.evaluateHandle(() => globalThis.simulatorSession);
  // Playwright cannot resolve its own argument type for a generic one.
  const pageFunction = callback as (session: SimulatorSession, argument: unknown) => Result;
  return sessionHandle.evaluate(pageFunction, argument);
}
