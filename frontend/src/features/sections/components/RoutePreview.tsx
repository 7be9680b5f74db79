import type { Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FixedTextScaleContext } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { createRouteProjection } from '../utils/route-projection';
import { RouteDrawing } from './RouteDrawing';
import { RouteLabels } from './RouteLabels';

const PREVIEW_HEIGHT = 240;

export function RoutePreview({ section }: { section: Section }): ReactElement {
  const palette = usePalette();
  const { sections } = useI18n().messages;
  const [size, handleLayout] = useMeasuredSize({ width: 286, height: PREVIEW_HEIGHT });
  const projection = createRouteProjection(section, size);
  const style = [styles.preview, { backgroundColor: palette.inset }];

  if (!projection) {
    return (
      <View style={[style, styles.placeholder]}>
        <Icon name="map-outline" size={36} color={palette.secondaryText} />
        <AppText variant="strong" isSecondary isCentered>
          {sections.mapUnavailable}
        </AppText>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={sections.formatRouteLabel(section.startName, section.endName)}
      onLayout={handleLayout}
      style={style}
    >
      <RouteDrawing section={section} projection={projection} size={size} />
      <FixedTextScaleContext value={1}>
        <RouteLabels section={section} projection={projection} width={size.width} />
      </FixedTextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, overflow: 'hidden' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.gutter,
  },
});
