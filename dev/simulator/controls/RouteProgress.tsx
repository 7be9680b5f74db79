import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FORMATTERS } from '@/i18n/format';
import { isInInterval, type Interval } from '../../simulation/route';
import type { SimulatedDrive } from '../drive/simulated-drive';
import { COLORS, HARDWARE_COLORS } from '../ui/colors';

function formatRoutePosition({ route, tunnels, distanceM }: SimulatedDrive): string {
  if (distanceM >= route.lengthM) return 'End of the route';
  if (!isInInterval(route.motorway, distanceM)) return 'On a ramp';
  if (tunnels.some((tunnel) => isInInterval(tunnel, distanceM))) return 'In a tunnel';
  const index = route.sections.findIndex((section) => isInInterval(section, distanceM));
  return index < 0 ? 'Outside a section' : `Section ${index + 1} of ${route.sections.length}`;
}

/** The route as a line, with its sections, its tunnels and the true position of the vehicle. */
export function RouteProgress({ drive }: { drive: SimulatedDrive }): ReactElement {
  const { route, tunnels } = drive;
  const { formatKm } = FORMATTERS.en;
  const distanceM = Math.min(drive.distanceM, route.lengthM);
  const formatPercentage = (lengthM: number): `${number}%` => `${(100 * lengthM) / route.lengthM}%`;

  function getIntervalStyle(interval: Interval): ViewStyle {
    const startM = Math.max(interval.startM, route.motorway.startM);
    const endM = Math.min(interval.endM, route.motorway.endM);
    return { left: formatPercentage(startM), width: formatPercentage(endM - startM) };
  }

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <View style={styles.road} />
        {route.sections.map((section) => (
          <View key={section.startM} style={[styles.section, getIntervalStyle(section)]} />
        ))}
        {tunnels.map((tunnel) => (
          <View key={tunnel.startM} style={[styles.tunnel, getIntervalStyle(tunnel)]} />
        ))}
        <View style={[styles.vehicle, { left: formatPercentage(distanceM) }]} />
      </View>
      <View style={styles.captions}>
        <AppText variant="caption" isSecondary>
          {formatRoutePosition(drive)}
        </AppText>
        <AppText variant="caption" isSecondary style={styles.distance}>
          {formatKm(distanceM)} of {formatKm(route.lengthM)} km
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  line: { height: 18, justifyContent: 'center', marginHorizontal: 6 },
  road: { height: 2, backgroundColor: COLORS.switchTrack },
  section: {
    position: 'absolute',
    height: 8,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: COLORS.card,
    backgroundColor: COLORS.accent,
  },
  tunnel: {
    position: 'absolute',
    height: 12,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: COLORS.switchTrack,
    backgroundColor: HARDWARE_COLORS.display,
  },
  vehicle: {
    position: 'absolute',
    width: 18,
    height: 18,
    marginLeft: -9,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: COLORS.card,
    backgroundColor: COLORS.text,
  },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
  distance: { fontVariant: ['tabular-nums'] },
});
