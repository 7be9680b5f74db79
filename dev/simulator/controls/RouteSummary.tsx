import type { Section } from '@tratta/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionSummary } from '@/features/sections/components/SectionSummary';
import { formatSectionCaption } from '@/features/sections/utils/section-text';
import { getMessages } from '@/i18n/catalog';
import { FORMATTERS } from '@/i18n/format';

interface RouteSummaryProps {
  /** At least one section, in driving order. */
  sections: Section[];
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function RouteSummary({ sections, children }: RouteSummaryProps): ReactElement {
  const messages = getMessages('en');
  const first = sections[0]!;
  const caption =
    sections.length === 1
      ? formatSectionCaption(first, { messages, formatter: FORMATTERS.en })
      : `${messages.common.formatDirection(first.direction)} · ${sections.length} sections`;

  return (
    <View style={styles.row}>
      <SectionSummary
        section={{ ...first, endName: sections.at(-1)!.endName }}
        caption={caption}
        badgeSize={40}
        titleVariant="row"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
