import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/theme.context';

interface ScreenProps {
  /** Scrolling content passes under the home bar, and ends above the keyboard. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The page background, with its content inside the safe area. */
export function Screen({ isScrollable = false, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isScrollable ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.screen, padding, { backgroundColor: palette.page }]}>
      <KeyboardAvoidingView behavior="padding" enabled={isScrollable} style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
