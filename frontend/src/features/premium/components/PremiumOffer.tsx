import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeatureList } from '@/components/ui/FeatureList';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import { usePurchaseNotice } from '../hooks/use-purchase-notice';
import { HudPreview } from './HudPreview';

/** What premium unlocks. On a short screen it leaves room for a notice above the buttons. */
export function PremiumOffer(): ReactElement | null {
  const { premium } = useI18n().messages;
  const { isShort, isLandscape } = useFrameLayout();
  const hasNotice = usePurchaseNotice() !== null;
  const hasColumns = isShort && isLandscape;

  if (isShort && hasNotice) return isLandscape ? null : <HudPreview />;

  return (
    <View style={[styles.offer, hasColumns && styles.row]}>
      <View style={hasColumns && styles.previewColumn}>
        <HudPreview />
      </View>
      <View style={hasColumns && styles.textColumn}>
        <FeatureList
          items={[
            { icon: 'scan-outline', ...premium.hud },
            { icon: 'infinite-outline', ...premium.onePurchase },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.gutter },
  row: { flexDirection: 'row' },
  previewColumn: { flex: 2 },
  textColumn: { flex: 3 },
});
