import type { EffectiveLimit } from '@tratta/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCaption } from '@/components/ui/IconCaption';
import { LimitSign } from '@/components/ui/LimitSign';
import { useI18n } from '@/i18n/use-i18n';
import { SPACING } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';

const SIGN_SIZE = 82;

const LIMIT_REASON_ICONS = {
  rain: 'rainy',
  newDriver: 'id-card',
  camperOrCoach: 'bus',
  trailerOrHeavyLorry: 'bus',
} as const;

/** Shows `children` beside the limit sign, and the reason when the driver's limit is the lower one. */
export function LimitPanel({
  limitKmh,
  reason,
  children,
}: EffectiveLimit & { children: ReactNode }): ReactElement {
  const { drive } = useI18n().messages;
  const { scale, cardPadding } = useDriveLayout();

  return (
    <View style={[styles.panel, { padding: cardPadding }]}>
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        <LimitSign limitKmh={limitKmh} size={SIGN_SIZE * scale} />
      </View>
      {reason !== 'section' && (
        <IconCaption
          icon={LIMIT_REASON_ICONS[reason]}
          text={drive.formatLoweredLimit(drive.limitReasons[reason], limitKmh)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.extraSmall },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  content: { flex: 1 },
});
