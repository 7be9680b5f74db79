import type { Section, SectionsPayload } from '@tratta/core';
import { z } from 'zod';
import { quoteValue } from '../input/input-error';
import { formatJsonArray, parseJson } from '../input/json';
import { calculateDigest } from './digest';

export const MANIFEST_FILE_NAME = 'version.json';

const sectionSummarySchema = z.looseObject({ id: z.string(), name: z.string() });

/** The last published version: its number, its content digest and a summary of each section. */
const manifestSchema = z.object({
  version: z.int().nonnegative(),
  digest: z.string(),
  sections: z.array(sectionSummarySchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
type SectionSummary = z.infer<typeof sectionSummarySchema>;

/** The digest covers the served sections, so the formatting of the source files has no effect. */
export function createManifest({ version, sections }: SectionsPayload): Manifest {
  return { version, digest: calculateDigest(sections), sections: sections.map(summarizeSection) };
}

export function parseManifest(text: string): Manifest {
  return parseJson(text, manifestSchema, MANIFEST_FILE_NAME);
}

export function formatManifest({ version, digest, sections }: Manifest): string {
  return `{"version":${version},"digest":"${digest}","sections":${formatJsonArray(sections)}}\n`;
}

/** Returns one line for each section that was added, changed or removed. */
export function formatChanges(previous: Manifest, next: Manifest): string[] {
  const previousById = new Map(previous.sections.map((section) => [section.id, section]));
  const nextIds = new Set(next.sections.map(({ id }) => id));
  const removedSections = previous.sections.filter(({ id }) => !nextIds.has(id));
  return [
    ...next.sections.flatMap((section) => formatChange(previousById.get(section.id), section)),
    ...removedSections.map(({ id, name }) => `removed ${id}: ${name}`),
  ];
}

function formatChange(previous: SectionSummary | undefined, next: SectionSummary): string[] {
  if (!previous) return [`added ${next.id}: ${next.name}`];
  const fieldChanges = Object.keys(next)
    .filter((field) => previous[field] !== next[field])
    .map((field) => `${field} from ${quoteValue(previous[field])} to ${quoteValue(next[field])}`);
  return fieldChanges.length > 0 ? [`changed ${next.id}: ${fieldChanges.join(', ')}`] : [];
}

function summarizeSection(section: Section): SectionSummary {
  return {
    id: section.id,
    name: `${section.road} ${section.direction}, ${section.startName} → ${section.endName}`,
    lengthM: section.lengthM,
    limitKmh: section.limitKmh,
    active: section.active,
    updatedAt: section.updatedAt,
    positionUnverified: section.positionUnverified ?? false,
    lengthUncertain: section.lengthUncertain ?? false,
    pathDigest: calculateDigest(section.path),
  };
}
