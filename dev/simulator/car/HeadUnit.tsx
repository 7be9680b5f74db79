import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { CarPanel } from '@/services/app-services';
import { COLORS, HARDWARE_COLORS } from '../ui/colors';
import { ControlButton } from '../ui/ControlButton';
import { EmptyMessage } from '../ui/EmptyMessage';
import { HeadUnitRow } from './HeadUnitRow';

const DISPLAY_HEIGHT = 232;
const SIDEBAR_MIN_WINDOW_WIDTH = 480;

interface HeadUnitProps {
  /** `undefined` while no phone is connected. */
  panel: CarPanel | undefined;
  onMute: () => void;
}

/** An approximation of the information template. In a car, the platform draws it. */
export function HeadUnit({ panel, onMute }: HeadUnitProps): ReactElement {
  const hasSidebar = useSafeAreaFrame().width >= SIDEBAR_MIN_WINDOW_WIDTH;
  return (
    <View id="head-unit" style={styles.bezel}>
      {panel ? (
        <View style={styles.display}>
          {hasSidebar && (
            <View style={styles.sidebar}>
              <Icon name="speedometer" size={22} />
              <Icon name="map" size={18} color={COLORS.switchTrack} />
              <Icon name="musical-notes" size={18} color={COLORS.switchTrack} />
              <Icon name="apps" size={18} color={COLORS.switchTrack} />
            </View>
          )}
          <View style={styles.template}>
            <View style={styles.header}>
              <AppText variant="row">{panel.title}</AppText>
              <ControlButton title={panel.muteActionTitle} icon="volume-mute" onPress={onMute} />
            </View>
            {panel.rows.map((row) => (
              <HeadUnitRow key={row.title} {...row} />
            ))}
          </View>
        </View>
      ) : (
        <EmptyMessage icon="phone-portrait-outline" height={DISPLAY_HEIGHT}>
          Connect the car to see the panel of CarPlay and Android Auto.
        </EmptyMessage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 6,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: HARDWARE_COLORS.rim,
    backgroundColor: HARDWARE_COLORS.bezel,
  },
  display: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: DISPLAY_HEIGHT,
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: HARDWARE_COLORS.display,
  },
  sidebar: {
    alignItems: 'center',
    justifyContent: 'space-around',
    width: 46,
    backgroundColor: COLORS.card,
  },
  template: { flex: 1, paddingHorizontal: 14 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
});
