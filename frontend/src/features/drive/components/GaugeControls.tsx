import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/i18n/use-i18n';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';

/** Rain and Pause, in the gauge's top corners in every state. */
export const GaugeControls = memo(function GaugeControls(): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const { drive, monitoring } = useRuntime();
  const { gap, textScale } = useDriveLayout();
  const isRaining = useStore(drive, (state) => state.isRaining);
  const isInRun = useSnapshot(({ state }) => state === 'inSection');
  const navigation = useRootNavigation();
  const sideLength = MIN_TOUCH_SIZE * textScale;
  const buttonStyle = [
    styles.button,
    {
      top: gap,
      width: sideLength,
      height: sideLength,
      backgroundColor: palette.card,
      borderColor: palette.border,
    },
  ];

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={isRaining}
        label={messages.drive.rain}
        icon={isRaining ? 'rainy' : 'rainy-outline'}
        color={isRaining ? palette.onPrimary : palette.accent}
        onPress={() => drive.setRaining(!isRaining)}
        style={[
          buttonStyle,
          { left: gap },
          isRaining && { backgroundColor: palette.primary, borderColor: palette.primary },
        ]}
      />
      <IconButton
        label={messages.drive.pause}
        icon="pause"
        onPress={isInRun ? () => navigation.navigate('Pause') : monitoring.pauseMonitoring}
        style={[buttonStyle, { right: gap }]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: { position: 'absolute', borderWidth: 1 },
});
