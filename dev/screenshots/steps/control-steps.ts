import type { Page } from 'playwright-core';
import { getMessages, type Messages } from '@/i18n/catalog';
import type { Step, TextSelector } from '../screen-state';

const MESSAGES = getMessages('en');
/** react-native-web calls `onPressIn` after this delay. */
const PRESS_IN_DELAY_MS = 50;

type Role = Parameters<Page['getByRole']>[0];

export function pressControl(selectName: TextSelector, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name: selectName(MESSAGES), exact: true }).click();
}

export function fillField(selectLabel: TextSelector, text: string): Step {
  return (page) => page.getByLabel(selectLabel(MESSAGES), { exact: true }).fill(text);
}

export function openTab(tab: keyof Messages['common']['tabs']): Step {
  return pressControl(({ common }) => common.tabs[tab], 'tab');
}

export function searchSections(query: string): Step[] {
  return [openTab('Sections'), fillField(({ sections }) => sections.search, query)];
}

/** `title` is a row's title, such as "Lodi → Casalpusterlengo". */
export function openSection(title: string): Step[] {
  return [...searchSections(title), (page) => page.getByRole('button', { name: title }).click()];
}

/** Presses the button and does not release it. */
export function holdButton(selectName: TextSelector): Step {
  return async (page) => {
    await page.getByRole('button', { name: selectName(MESSAGES) }).hover();
    await page.mouse.down();
    await page.clock.runFor(PRESS_IN_DELAY_MS);
  };
}
