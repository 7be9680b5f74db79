import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSetting } from '@/features/settings/hooks/use-setting';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { useI18n } from '@/i18n/use-i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { SPACING } from '@/theme/tokens';
import { PremiumOffer } from '../components/PremiumOffer';
import { PurchaseActions } from '../components/PurchaseActions';

/** The header does not scroll, so it must leave room for the buttons. */
const MAX_TITLE_FONT_SCALE = 1.3;

export function PurchaseSheet({ navigation }: RootScreenProps<'Purchase'>): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const { premium } = useRuntime();
  const { isShort } = useFrameLayout();
  const closeScreen = useCloseScreen();
  const [isPremium] = useSetting('premium');

  useEffect(() => {
    void premium.loadPrice();
  }, [premium]);

  useEffect(() => {
    if (isPremium) navigation.replace('Hud');
  }, [isPremium, navigation]);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="label"
          color={palette.accent}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {messages.premium.name}
        </AppText>
        <AppText
          role="heading"
          variant={isShort ? 'subheading' : 'heading'}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {messages.premium.title}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={messages.common.close}
        color={palette.secondaryText}
        onPress={closeScreen}
        style={{ backgroundColor: palette.inset }}
      />
    </View>
  );

  return (
    <BottomSheet header={header} footer={<PurchaseActions />}>
      <PremiumOffer />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.medium,
    marginTop: SPACING.extraSmall,
    marginBottom: SPACING.medium,
  },
  titles: { flex: 1, gap: SPACING.extraSmall },
});
