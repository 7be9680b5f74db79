import type { Page } from 'playwright-core';
import type { Messages } from '@/i18n/catalog';
import type { Variant } from './variants';

export type Step = (page: Page) => Promise<unknown>;

export type TextSelector = (messages: Messages) => string;

export interface ScreenState {
  /** The first part of each file name. */
  name: string;
  /** They lead from a fresh install, in English and with the clock paused, to the state. */
  steps: Step[];
  /** Text that is visible in this state. The capture fails without it. */
  expectedText: TextSelector;
  /** Scrolls `expectedText` to the middle of the screen. */
  isScrolled?: boolean;
  /** The default is `BASIC_VARIANTS`. */
  variants?: Variant[];
}

/** Prefixes the name of each state with `screenName`, and its steps with `commonSteps`. */
export function defineStates(
  screenName: string,
  commonSteps: Step[],
  states: ScreenState[],
): ScreenState[] {
  return states.map((state) => ({
    ...state,
    name: `${screenName}-${state.name}`,
    steps: [...commonSteps, ...state.steps],
  }));
}
