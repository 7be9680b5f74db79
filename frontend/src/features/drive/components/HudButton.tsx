import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSetting } from '@/features/settings/hooks/use-setting';
import { useI18n } from '@/i18n/use-i18n';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { usePalette } from '@/theme/theme.context';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';

export function HudButton(): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const navigation = useRootNavigation();
  const { isCompact, textScale, cardPadding } = useDriveLayout();
  const [isPremium] = useSetting('premium');

  return (
    <Touchable
      label={messages.drive.hud}
      onPress={() => navigation.navigate(isPremium ? 'Hud' : 'Purchase')}
      style={[
        styles.button,
        {
          minHeight: MIN_TOUCH_SIZE * textScale,
          paddingHorizontal: cardPadding,
          backgroundColor: palette.card,
          borderColor: palette.border,
        },
      ]}
    >
      {!isCompact && <Icon name="scan-outline" size={18} />}
      <AppText variant="strong">{messages.drive.hud}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
