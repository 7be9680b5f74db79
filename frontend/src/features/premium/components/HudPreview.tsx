import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HudFigures } from '@/features/hud/components/HudFigures';
import { useI18n } from '@/i18n/use-i18n';
import { HUD_COLORS } from '@/theme/palettes';
import { RADII } from '@/theme/tokens';

/** The real HUD figures with example values, as they read on the windscreen. */
export function HudPreview(): ReactElement {
  const { messages } = useI18n();
  return (
    <View accessible role="img" aria-label={messages.premium.preview} style={styles.preview}>
      <HudFigures
        reading={{
          isAverage: true,
          label: messages.drive.average,
          speedKmh: 121,
          limitKmh: 130,
          tone: 'green',
          figureTone: 'green',
        }}
        currentSpeedKmh={123}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 132,
    padding: 10,
    borderRadius: RADII.card,
    backgroundColor: HUD_COLORS.background,
  },
});
