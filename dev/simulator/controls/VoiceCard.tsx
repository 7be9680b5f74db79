import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { useSession } from '../session/session.context';
import { COLORS } from '../ui/colors';
import { ControlCard } from '../ui/ControlCard';
import { EmptyMessage } from '../ui/EmptyMessage';

const LIST_HEIGHT = 132;

export function VoiceCard(): ReactElement {
  const phrases = useStore(useSession().fakes.speech.state, (state) => state.phrases);
  const rows = phrases.map(({ text }, index) => (
    <View key={index} style={[styles.row, index === phrases.length - 1 && styles.latestRow]}>
      <AppText variant="caption" isSecondary style={styles.number}>
        {index + 1}
      </AppText>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  ));

  return (
    <ControlCard title="Spoken alerts" icon="volume-high-outline">
      {rows.length === 0 ? (
        <EmptyMessage icon="chatbubble-ellipses-outline" height={LIST_HEIGHT}>
          What the app says is listed here.
        </EmptyMessage>
      ) : (
        <ScrollView nestedScrollEnabled style={styles.list}>
          {rows.reverse()}
        </ScrollView>
      )}
    </ControlCard>
  );
}

const styles = StyleSheet.create({
  list: { height: LIST_HEIGHT },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
  },
  latestRow: { backgroundColor: COLORS.tones.neutral.border },
  number: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
