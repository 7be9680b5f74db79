import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { createSpeedFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { RADII } from '@/theme/tokens';
import { useSetting } from '../hooks/use-setting';
import { MARGIN_RANGE_KMH } from '../types/settings.types';

export function MarginRow(): ReactElement {
  const palette = usePalette();
  const i18n = useI18n();
  const { isNarrow } = useFrameLayout();
  const [marginKmh, setMarginKmh] = useSetting('marginKmh');
  const { settings } = i18n.messages;
  const figure = createSpeedFigure(settings.margin, marginKmh, i18n);

  return (
    <ListRow
      icon="speedometer"
      title={settings.margin}
      body={settings.marginDetail}
      isStacked={isNarrow}
    >
      <View
        style={[styles.stepper, { backgroundColor: palette.inset, borderColor: palette.border }]}
      >
        <IconButton
          icon="remove"
          label={settings.decreaseMargin}
          disabled={marginKmh <= MARGIN_RANGE_KMH.min}
          onPress={() => setMarginKmh(marginKmh - 1)}
        />
        <AppText
          aria-label={figure.accessibilityLabel}

          variant="row"
          isCentered
          style={styles.value}
        >{`${figure.value} ${figure.unit}`}</AppText>
        <IconButton
          icon="add"
          label={settings.increaseMargin}
          disabled={marginKmh >= MARGIN_RANGE_KMH.max}
          onPress={() => setMarginKmh(marginKmh + 1)}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  value: { minWidth: 64, fontVariant: ['tabular-nums'] },
});
