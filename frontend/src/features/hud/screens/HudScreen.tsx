import { useFocusEffect } from '@react-navigation/native';
import type { DriveSnapshot } from '@tratta/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from '@/features/drive/hooks/use-snapshot';
import { selectPrimaryReading, type PrimaryReading } from '@/features/drive/utils/primary-reading';
import { useWakeLock } from '@/hooks/use-wake-lock';
import type { Messages } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { HUD_COLORS } from '@/theme/palettes';
import { HudExitControl } from '../components/HudExitControl';
import { HudFigures } from '../components/HudFigures';

/** The HUD has no notices, so a lost signal replaces the label. */
function selectHudReading(snapshot: DriveSnapshot, messages: Messages['drive']): PrimaryReading {
  const reading = selectPrimaryReading(snapshot, messages);
  return snapshot.gpsStatus === 'lost'
    ? { ...reading, label: messages.signalLost, statusIcon: 'warning-outline' }
    : reading;
}

function LiveFigures(): ReactElement {
  const { messages } = useI18n();
  const reading = useSnapshot((snapshot) => selectHudReading(snapshot, messages.drive));
  const currentSpeedKmh = useSnapshot((snapshot) => snapshot.currentSpeedKmh);
  return <HudFigures reading={reading} currentSpeedKmh={currentSpeedKmh} />;
}

export function HudScreen(): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  useWakeLock('hud');
  useFocusEffect(useRuntime().screen.acquireMaxBrightness);

  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      <View
        testID="hud-mirror"
        style={[
          styles.mirror,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        <LiveFigures />
      </View>
      <HudExitControl />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: HUD_COLORS.background },
  mirror: { flex: 1, transform: [{ scaleY: -1 }] },
});
