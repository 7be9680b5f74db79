import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useStopPrompt } from '../hooks/use-stop-prompt';
import type { StopReason } from '../hooks/use-stop-reason';

/** Replaces the figures while monitoring is stopped: the reason, and the one action that restarts it. */
export function StoppedPanel({ reason }: { reason: StopReason }): ReactElement {
  const { isLandscape, isCompact, textScale, cardPadding } = useDriveLayout();
  const { icon, tone, title, body, action } = useStopPrompt(reason);

  return (
    <Card
      style={[
        styles.card,
        isLandscape && styles.row,
        { gap: cardPadding * 1.5, padding: cardPadding * 1.5 },
      ]}
    >
      <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 96} />
      <View style={[styles.message, { maxWidth: 340 * textScale }]}>
        <AppText role="heading" variant="heading" isCentered={!isLandscape}>
          {title}
        </AppText>
        <AppText isSecondary isCentered={!isLandscape} style={{ marginBottom: cardPadding }}>
          {body}
        </AppText>
        <Button {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  message: { width: '100%', flexShrink: 1, gap: SPACING.small },
});
