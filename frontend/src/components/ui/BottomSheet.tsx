import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetMotion } from '@/hooks/use-sheet-motion';
import { useCloseScreen } from '@/navigation/use-close-screen';
import { usePalette } from '@/theme/theme.context';
import { RADII, SPACING } from '@/theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';

const MAX_SHEET_WIDTH = 580;
const SHEET_PADDING = 20;

interface BottomSheetProps {
  header: ReactNode;
  /** The buttons. They stay visible while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

/** The body of a transparent modal route. A tap outside or a drag down closes the route. */
export function BottomSheet({ header, footer, children }: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { offsetY, dragHandlers } = useSheetMotion(closeScreen);

  return (
    <View
      style={[
        styles.overlay,
        {
          backgroundColor: palette.scrim,
          paddingTop: insets.top + SPACING.small,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeScreen} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={closeScreen}
        style={[
          styles.sheet,
          {
            backgroundColor: palette.card,
            borderColor: palette.border,
            paddingBottom: Math.max(insets.bottom, SPACING.medium),
            transform: [{ translateY: offsetY }],
          },
        ]}
      >
        <View {...dragHandlers} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          {header}
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingHorizontal: SHEET_PADDING },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.small,
    borderRadius: RADII.pill,
  },
  content: { gap: SPACING.gutter, paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.small },
  footer: { gap: SPACING.small, paddingHorizontal: SHEET_PADDING, paddingTop: SPACING.medium },
});
