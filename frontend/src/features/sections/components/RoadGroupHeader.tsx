import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import type { RoadGroup } from '../utils/road-groups';
import { ROAD_NAMES } from '../utils/road-names';

export function RoadGroupHeader({
  group: { road, direction },
}: {
  group: RoadGroup;
}): ReactElement {
  const { messages } = useI18n();
  const roadName = ROAD_NAMES.get(road);
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="strong">{roadName ? `${road} · ${roadName}` : road}</AppText>
      <AppText variant="caption" isSecondary>
        {messages.common.formatDirection(direction)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    padding: SPACING.extraSmall,
    paddingBottom: SPACING.small,
  },
});
