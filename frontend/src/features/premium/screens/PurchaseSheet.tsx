import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { FeatureList } from '@/components/ui/FeatureList';
import { IconButton } from '@/components/ui/IconButton';
import { useSetting } from '@/features/settings/hooks/use-setting';
import { useI18n } from '@/i18n/use-i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { HudPreview } from '../components/HudPreview';
import { PurchaseActions } from '../components/PurchaseActions';

export function PurchaseSheet({ navigation }: RootScreenProps<'Purchase'>): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const { premium } = useRuntime();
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
      <AppText variant="label" color={palette.accent} style={styles.name}>
        {messages.premium.name}
      </AppText>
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
      <AppText role="heading" variant="heading">
        {messages.premium.title}
      </AppText>
      <HudPreview />
      <FeatureList
        items={[
          { icon: 'scan-outline', ...messages.premium.hud },
          { icon: 'infinite-outline', ...messages.premium.onePurchase },
        ]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 4 },
  name: { flex: 1 },
});
