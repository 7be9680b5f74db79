import type { Section } from '@tratta/core';
import type { SectionIdentity } from '@/features/records/types/records.types';
import type { I18n } from '@/i18n/use-i18n';

export function formatSectionTitle({ startName, endName }: SectionIdentity): string {
  return `${startName} → ${endName}`;
}

/** Returns, for example, "Southbound · 10.0 km". */
export function formatSectionCaption(
  { direction, lengthM }: Section,
  { messages, formatter }: I18n,
): string {
  return `${messages.common.formatDirection(direction)} · ${formatter.formatDistance(lengthM)}`;
}

/** Returns an accessibility label: the road, the title, and each of `details` that is present. */
export function formatSectionAccessibilityLabel(
  section: SectionIdentity,
  details: (string | false | null)[],
): string {
  return [section.road, formatSectionTitle(section), ...details].filter(Boolean).join(', ');
}

/** Says that a section is listed, never that enforcement is switched on. `null` is a delisted one. */
export function formatListingStatus(section: Section | null, { messages }: I18n): string {
  if (!section) return messages.sections.delisted;
  return section.active ? messages.sections.listed : messages.sections.inactive;
}
