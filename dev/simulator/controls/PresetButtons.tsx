import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { PRESET_NAMES, type PresetName } from '../drive/presets';
import type { DrivePlan } from '../drive/simulated-drive';
import { useSession } from '../session/session.context';
import { ControlButton } from '../ui/ControlButton';

const PRESET_LABELS: Record<PresetName, { title: string; icon: IconName }> = {
  withinLimit: { title: 'Within limit', icon: 'checkmark-circle-outline' },
  overLimit: { title: 'Over limit', icon: 'warning-outline' },
  recovering: { title: 'Recovering', icon: 'trending-down' },
  tunnel: { title: 'Tunnel', icon: 'radio-outline' },
  exitRamp: { title: 'Exit ramp', icon: 'exit-outline' },
  entryRamp: { title: 'Entry ramp', icon: 'enter-outline' },
};

/** Each button restarts the route with its preset. */
export function PresetButtons({ plan }: { plan: DrivePlan }): ReactElement {
  const { startDrive } = useSession();
  return (
    <View role="radiogroup" aria-label="Preset" style={styles.grid}>
      {PRESET_NAMES.map((preset) => (
        <ControlButton
          key={preset}
          {...PRESET_LABELS[preset]}
          isSelected={preset === plan.preset}
          onPress={() => startDrive({ sections: plan.sections, preset })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, flexBasis: '30%', minWidth: 122 },
});
