import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameLayout } from '@/hooks/use-frame-layout';
import { SPACING } from '@/theme/tokens';

/** Buttons, main action first: stacked in portrait, side by side in landscape. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  const { isLandscape } = useFrameLayout();
  return (
    <View style={[styles.group, isLandscape && styles.row]}>
      {Children.map(children, (button) => (
        <View style={isLandscape && styles.fill}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.small },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  fill: { flex: 1 },
});
