import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View, type SectionListRenderItemInfo } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RecordsErrorNotice } from '@/features/records/components/RecordsErrorNotice';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import { EmptyList } from '../components/EmptyList';
import { RoadGroupHeader } from '../components/RoadGroupHeader';
import { SearchField } from '../components/SearchField';
import { SectionRow } from '../components/SectionRow';
import { useSectionSearch } from '../hooks/use-section-search';
import type { RoadGroup } from '../utils/road-groups';
import type { SearchEntry, SectionFilter } from '../utils/section-search';

function renderRow({
  item,
  index,
  section: group,
}: SectionListRenderItemInfo<SearchEntry, RoadGroup>): ReactElement {
  return (
    <SectionRow
      identity={item.identity}
      section={item.section}
      isFirst={index === 0}
      isLast={index === group.data.length - 1}
    />
  );
}

export function SectionsScreen(): ReactElement {
  const { messages } = useI18n();
  const contentStyle = useScrollContentStyle();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SectionFilter>('all');
  const { groups, matchCount } = useSectionSearch(useDeferredValue(query), filter);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function showAllSections(): void {
    setQuery('');
    setFilter('all');
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {messages.common.tabs.Sections}
        </AppText>
        <AppText variant="caption" isSecondary>
          {messages.sections.formatCount(matchCount)}
        </AppText>
      </View>
      <SearchField query={query} onChange={setQuery} />
      <SegmentedControl
        label={messages.sections.filter}
        options={messages.sections.filters}
        value={filter}
        onChange={setFilter}
      />
      <RecordsErrorNotice />
    </View>
  );

  return (
    <Screen isScrollable>
      <SectionList
        ref={listRef}
        sections={groups}
        keyExtractor={(entry) => entry.identity.id}
        renderItem={renderRow}
        renderSectionHeader={({ section: group }) => <RoadGroupHeader group={group} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyList
            reason={filter === 'all' || query.trim() !== '' ? 'search' : filter}
            onShowAll={showAllSections}
          />
        }
        initialNumToRender={14}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: 10, marginBottom: SPACING.medium },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
