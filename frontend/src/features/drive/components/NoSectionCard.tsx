import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useI18n } from '@/i18n/use-i18n';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { DetailCard } from './DetailCard';

export function NoSectionCard(): ReactElement {
  const { drive } = useI18n().messages;
  const { cardPadding, isCompact } = useDriveLayout();
  const hasPosition = useSnapshot(
    ({ gpsStatus }) => gpsStatus === 'good' || gpsStatus === 'estimated',
  );

  return (
    <DetailCard>
      <View accessible style={[styles.row, { padding: cardPadding, gap: cardPadding }]}>
        <IconTile icon={hasPosition ? 'trail-sign-outline' : 'locate-outline'} size={52} />
        <View style={styles.text}>
          <AppText variant={isCompact ? 'row' : 'subheading'}>
            {hasPosition ? drive.noSectionAhead : drive.findingPosition}
          </AppText>
          <AppText variant="caption" isSecondary>
            {hasPosition ? drive.noSectionAheadDetail : drive.findingPositionDetail}
          </AppText>
        </View>
      </View>
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
