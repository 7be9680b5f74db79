import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useStopReason } from '../hooks/use-stop-reason';
import { DatabaseSummary } from './DatabaseSummary';
import { DriveDetails } from './DriveDetails';
import { DriveHeader } from './DriveHeader';
import { DriveNotices } from './DriveNotices';
import { SpeedGauge } from './SpeedGauge';
import { StoppedPanel } from './StoppedPanel';

/** On a tablet, taller cards would be mostly empty. */
const MAX_LANDSCAPE_HEIGHT = 620;

export function DriveContent(): ReactElement {
  const { isLandscape, gap, detailsWidth } = useDriveLayout();
  const stopReason = useStopReason();

  if (stopReason) {
    return (
      <View style={[styles.column, { gap }]}>
        <DriveHeader />
        <DriveNotices />
        <StoppedPanel reason={stopReason} />
        <DatabaseSummary />
      </View>
    );
  }

  if (isLandscape) {
    return (
      <View style={[styles.row, { gap }]}>
        <View style={[styles.column, { gap }]}>
          <DriveNotices />
          <SpeedGauge />
        </View>
        <View style={{ width: detailsWidth, gap }}>
          <DriveHeader />
          <DriveDetails />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.column, { gap }]}>
      <DriveHeader />
      <DriveNotices />
      <SpeedGauge />
      <DriveDetails />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', maxHeight: MAX_LANDSCAPE_HEIGHT },
  column: { flex: 1 },
});
