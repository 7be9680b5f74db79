import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { COLORS, HARDWARE_COLORS } from '../ui/colors';
import type { ScreenLayout } from './use-screen-layout';

interface PhoneFrameProps {
  layout: ScreenLayout;
  children: ReactNode;
}

/** Gives `children` the frame and insets of the simulated screen, as a phone's provider would. */
export function PhoneFrame({ layout, children }: PhoneFrameProps): ReactElement {
  const { geometry, scale, isFramed } = layout;
  const { width, height, insets, cornerRadius } = geometry;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <View style={{ width: width * scale, height: height * scale }}>
      <View
        id="phone-screen"
        style={[
          styles.screen,
          isFramed && styles.bezel,
          { width, height, borderRadius: cornerRadius, transform: [{ scale }] },
        ]}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    overflow: 'hidden',
    transformOrigin: 'top left',
    backgroundColor: COLORS.page,
  },
  bezel: {
    boxShadow: [
      `0 0 0 10px ${HARDWARE_COLORS.bezel}`,
      `0 0 0 12px ${HARDWARE_COLORS.rim}`,
      `0 24px 64px 12px ${COLORS.scrim}`,
    ].join(', '),
  },
});
