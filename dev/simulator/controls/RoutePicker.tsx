import type { Section } from '@tratta/core';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LimitSign } from '@/components/ui/LimitSign';
import { Touchable } from '@/components/ui/Touchable';
import { SearchField } from '@/features/sections/components/SearchField';
import { useSectionSearch } from '@/features/sections/hooks/use-section-search';
import { useSections } from '@/features/sections/hooks/use-sections';
import { formatSectionAccessibilityLabel } from '@/features/sections/utils/section-text';
import { findMilanToRomeSections, findSectionChain } from '../../simulation/section-chain';
import { useSession } from '../session/session.context';
import { ControlButton } from '../ui/ControlButton';
import { EmptyMessage } from '../ui/EmptyMessage';
import { OptionGroup } from '../ui/OptionGroup';
import { RouteSummary } from './RouteSummary';

const CHAIN_OPTIONS = [
  { value: false, title: 'One section' },
  { value: true, title: 'Consecutive sections' },
];

/** Lists the app's own database, with the app's own search. Choosing a route starts it. */
export function RoutePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { startDrive } = useSession();
  const allSections = useSections();
  const [query, setQuery] = useState('');
  const [isChain, setChain] = useState(false);
  const { groups } = useSectionSearch(query, 'all');
  const matches = groups.flatMap((group) => group.data).flatMap((entry) => entry.section ?? []);

  function selectRoute(sections: Section[]): void {
    startDrive({ sections, preset: 'withinLimit' });
    onClose();
  }

  function renderRoute({ item }: { item: Section }): ReactElement {
    const sections = isChain ? findSectionChain(allSections, item.id) : [item];
    return (
      <Touchable
        label={formatSectionAccessibilityLabel(item, [])}
        onPress={() => selectRoute(sections)}
        style={styles.route}
      >
        <RouteSummary sections={sections}>
          <LimitSign limitKmh={item.limitKmh} size={34} />
        </RouteSummary>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          Choose a route
        </AppText>
        <ControlButton
          title="Milan to Rome"
          icon="map-outline"
          onPress={() => selectRoute(findMilanToRomeSections(allSections))}
        />
        <ControlButton title="Cancel" icon="close" onPress={onClose} />
      </View>
      <SearchField query={query} onChange={setQuery} />
      <View>
        <OptionGroup label="Length" options={CHAIN_OPTIONS} value={isChain} onChange={setChain} />
      </View>
      <Card style={styles.list}>
        <FlatList
          data={matches}
          extraData={isChain}
          renderItem={renderRoute}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyMessage icon="search" height={160}>
              No section matches. Try a road such as A10, or the name of an exit.
            </EmptyMessage>
          }
          keyboardShouldPersistTaps="handled"
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: 12, padding: 16 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, minWidth: 240 },
  list: { flex: 1 },
  route: { paddingHorizontal: 16, paddingVertical: 10 },
});
