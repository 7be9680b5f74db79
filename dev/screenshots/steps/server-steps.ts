import { loadSectionsPayload } from '@tratta/backend';
import type { Section } from '@tratta/core';
import { evaluateSession } from '../../browser/evaluate-session';
import { DEFAULT_SECTION_ID } from '../../simulator/drive/start-drive';
import type { Step } from '../screen-state';

export const PAYLOAD = loadSectionsPayload();

export function serveNewVersion(sections = PAYLOAD.sections): Step {
  const json = { version: PAYLOAD.version + 1, sections };
  return (page) => page.route('**/sections', (route) => route.fulfill({ json }));
}

/** Downloads a newer database in which the default section is edited, or removed for `null`. */
export function publishSection(editSection: (section: Section) => Section | null): Step {
  return async (page) => {
    const sections = PAYLOAD.sections.flatMap((section) =>
      section.id === DEFAULT_SECTION_ID ? (editSection(section) ?? []) : section,
    );
    await serveNewVersion(sections)(page);
    await evaluateSession(page, ({ runtime }) => runtime.database.updateDatabase());
  };
}

/** Every later download reports `progress`, in [0, 1], and never completes. */
export function stallDownloads(progress: number): Step {
  return (page) =>
    evaluateSession(
      page,
      ({ fakes }, progressEvent) =>
        fakes.apiClient.interceptors.request.use((config) => {
          config.onDownloadProgress?.(progressEvent);
          return new Promise(() => undefined);
        }),
      { progress, loaded: 0, bytes: 0, lengthComputable: true },
    );
}
