import type { Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import type { Point, RouteProjection } from '../utils/route-projection';

const LABEL_HEIGHT = 24;
const LABEL_OFFSET = 15;
const NORTH_ARROW_WIDTH = 30;

interface GantryLabelProps {
  name: string;
  point: Point;
  isAbove: boolean;
  previewWidth: number;
}

/** Two spacers share the free width in proportion to `point.x`, so a label of any length stays inside. */
function GantryLabel({ name, point, isAbove, previewWidth }: GantryLabelProps): ReactElement {
  const top = isAbove ? point.y - LABEL_OFFSET - LABEL_HEIGHT : point.y + LABEL_OFFSET;
  return (
    <View style={[styles.labelRow, { top }]}>
      <View style={{ flexGrow: point.x }} />
      <Card style={styles.label}>
        <AppText variant="unit" numberOfLines={1}>
          {name}
        </AppText>
      </Card>
      <View style={{ flexGrow: previewWidth - point.x }} />
    </View>
  );
}

interface RouteLabelsProps {
  section: Section;
  projection: RouteProjection;
  width: number;
}

/** The gantry names, the scale bar and the north arrow. */
export function RouteLabels({
  section,
  projection: { start, end, scaleBar },
  width,
}: RouteLabelsProps): ReactElement {
  const { secondaryText } = usePalette();
  const { messages, formatter } = useI18n();
  const isStartAbove = start.y <= end.y;

  return (
    <>
      <GantryLabel
        name={section.startName}
        point={start}
        isAbove={isStartAbove}
        previewWidth={width}
      />
      <GantryLabel
        name={section.endName}
        point={end}
        isAbove={!isStartAbove}
        previewWidth={width}
      />
      <View style={styles.scale}>
        <AppText variant="unit" isSecondary>
          {formatter.formatDistance(scaleBar.distanceM)}
        </AppText>
        <View style={[styles.scaleBar, { width: scaleBar.width, borderColor: secondaryText }]} />
      </View>
      <View style={styles.north}>
        <Svg width={12} height={14}>
          <Path d="M6 0 12 14 6 10.5 0 14Z" fill={secondaryText} />
        </Svg>
        <AppText variant="unit" isSecondary>
          {messages.sections.north}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    position: 'absolute',
    left: SPACING.small,
    right: NORTH_ARROW_WIDTH,
    flexDirection: 'row',
  },
  label: {
    flexShrink: 1,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
  },
  scale: { position: 'absolute', left: SPACING.gutter, bottom: 10 },
  scaleBar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
  north: { position: 'absolute', top: 14, right: 14, alignItems: 'center' },
});
