import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FORMATTERS } from '@/i18n/format';
import { getIsoTime } from '@/state/wall-time';
import { PALETTES } from '@/theme/palettes';
import { useSession } from '../session/session.context';

const TALL_STATUS_BAR_MIN_HEIGHT = 40;

/** The status bar and the home indicator, drawn inside the simulated insets. */
export function SystemBars(): ReactElement | null {
  const { fakes, runtime, systemSettings } = useSession();
  const insets = useSafeAreaInsets();
  const { isOnline } = useStore(systemSettings);
  const { mode } = useStore(runtime.theme);
  const { isForeground } = useStore(fakes.lifecycle.state);
  const isLocating = useStore(fakes.location.state, (state) => state.subscription !== null);
  const isHudOpen = useStore(fakes.screen.state, (state) => state.isMaxBrightness);
  const time = useSyncExternalStore(fakes.clock.subscribeToTicks, () =>
    FORMATTERS.en.formatTime(getIsoTime(fakes.clock)),
  );
  if (isHudOpen && isForeground) return null;

  const color = PALETTES[isForeground ? mode : 'night'].text;
  const isTall = insets.top >= TALL_STATUS_BAR_MIN_HEIGHT;
  const size = isTall ? 16 : 12;
  return (
    <>
      {insets.top > 0 && (
        <View aria-hidden style={[styles.bar, isTall && styles.tallBar, { height: insets.top }]}>
          <AppText variant="strong" style={{ color, fontSize: size }}>
            {time}
          </AppText>
          {isLocating && <Icon name="navigate" size={size - 3} color={color} />}
          <View style={styles.spacer} />
          <Icon name={isOnline ? 'cellular' : 'airplane'} size={size} color={color} />
          <Icon name="battery-full" size={size * 1.5} color={color} />
        </View>
      )}
      {insets.bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor: color }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
  },
  tallBar: { paddingHorizontal: 32 },
  spacer: { flex: 1 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: 'none',
  },
});
