import { readManifest, readPathFeatures, writeManifest, writePathFeatures } from './data-files';
import { loadSectionsPayload } from './load-sections-payload';
import { createManifest, formatChanges, type Manifest } from './manifest';

/** Validates the data, increments the version if the sections changed, and returns report lines. */
export function publishDataset(dataDirectory: string): string[] {
  const { version, sections } = loadSectionsPayload(dataDirectory);
  const previous = readManifest(dataDirectory);
  const next = createManifest({ version: version + 1, sections });
  if (next.digest === previous.digest) {
    return [`No change: version ${version} has ${sections.length} sections.`];
  }

  // The manifest is written last, so that running an interrupted command again completes it.
  rewritePaths(dataDirectory, previous, next);
  writeManifest(dataDirectory, next);
  return [
    ...formatChanges(previous, next),
    `Version ${next.version} has ${sections.length} sections. Commit the data files and deploy.`,
  ];
}

/** Deletes the paths of removed sections and restores the one-feature-per-line format. */
function rewritePaths(dataDirectory: string, previous: Manifest, next: Manifest): void {
  const featuresById = readPathFeatures(dataDirectory);
  const nextIds = new Set(next.sections.map(({ id }) => id));
  for (const { id } of previous.sections) {
    if (!nextIds.has(id)) featuresById.delete(id);
  }
  writePathFeatures(dataDirectory, featuresById);
}
