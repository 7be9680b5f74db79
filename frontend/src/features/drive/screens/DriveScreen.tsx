import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FixedTextScaleContext } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { SPACING } from '@/theme/tokens';
import { DriveContent } from '../components/DriveContent';
import { DriveLayoutContext } from '../hooks/drive-layout.context';
import { calculateDriveLayout, PORTRAIT_REFERENCE_SIZE } from '../utils/drive-layout';

/** Fills the screen and never scrolls: everything is sized from the measured space. */
export function DriveScreen(): ReactElement {
  useWakeLock('drive');
  const [size, handleLayout] = useMeasuredSize(PORTRAIT_REFERENCE_SIZE);
  const layout = calculateDriveLayout(size);

  return (
    <Screen>
      <View
        testID="drive-content"
        onLayout={handleLayout}
        style={[
          styles.content,
          { paddingVertical: layout.gap, paddingHorizontal: SPACING.gutter * layout.scale },
        ]}
      >
        <DriveLayoutContext value={layout}>
          <FixedTextScaleContext value={layout.textScale}>
            <DriveContent />
          </FixedTextScaleContext>
        </DriveLayoutContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
