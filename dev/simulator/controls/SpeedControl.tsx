import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { SimulatedDrive } from '../drive/simulated-drive';
import { useSession } from '../session/session.context';
import { COLORS } from '../ui/colors';
import { ControlRow } from '../ui/ControlRows';

const MAX_SPEED_KMH = 250;

export function SpeedControl({ drive }: { drive: SimulatedDrive }): ReactElement {
  const { vehicle } = useSession();
  const speedKmh = Math.round(drive.plan.speedKmh ?? drive.speedKmh);
  return (
    <ControlRow label="Speed">
      <Slider
        aria-label="Speed"
        value={speedKmh}
        onValueChange={vehicle.setSpeedKmh}
        maximumValue={MAX_SPEED_KMH}
        step={1}
        minimumTrackTintColor={COLORS.primary}
        maximumTrackTintColor={COLORS.border}
        thumbTintColor={COLORS.onPrimary}
        style={styles.slider}
      />
      <AppText variant="strong" style={styles.value}>
        {speedKmh} km/h
      </AppText>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: 32 },
  value: { width: 66, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
