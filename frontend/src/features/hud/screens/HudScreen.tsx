import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from '@/features/drive/hooks/use-snapshot';
import { selectIsSpeeding } from '@/features/drive/utils/snapshot-selectors';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useRuntime } from '@/runtime/runtime.context';
import { HUD_COLORS } from '@/theme/palettes';
import { HudExitControl } from '../components/HudExitControl';
import { HudFigures } from '../components/HudFigures';
import { useHudReading } from '../hooks/use-hud-reading';

function LiveFigures(): ReactElement {
  const reading = useHudReading();
  const currentSpeedKmh = useSnapshot((snapshot) => snapshot.currentSpeedKmh);
  const isSpeeding = useSnapshot(selectIsSpeeding);
  return <HudFigures reading={reading} currentSpeedKmh={currentSpeedKmh} isSpeeding={isSpeeding} />;
}

export function HudScreen(): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  useWakeLock('hud');
  useFocusEffect(useRuntime().screen.acquireMaxBrightness);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <StatusBar hidden />
      <HudExitControl />
      <View testID="hud-mirror" style={styles.mirror}>
        <LiveFigures />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: HUD_COLORS.background },
  mirror: { flex: 1, transform: [{ scaleY: -1 }] },
});
