import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlButton } from '../ui/ControlButton';
import { OptionGroup } from '../ui/OptionGroup';
import type { DeviceSelection } from './use-screen-layout';

const DEVICE_OPTIONS = [
  { value: 'small', title: 'Small' },
  { value: 'phone', title: 'Phone' },
  { value: 'tablet', title: 'Tablet' },
] as const;

interface DeviceToolbarProps {
  selection: DeviceSelection;
  onChange: (selection: DeviceSelection) => void;
}

export function DeviceToolbar({ selection, onChange }: DeviceToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <OptionGroup
        label="Screen size"
        options={DEVICE_OPTIONS}
        value={selection.deviceName}
        onChange={(deviceName) => onChange({ ...selection, deviceName })}
      />
      <ControlButton
        title="Rotate"
        icon={selection.isLandscape ? 'phone-portrait-outline' : 'phone-landscape-outline'}
        onPress={() => onChange({ ...selection, isLandscape: !selection.isLandscape })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', gap: 8, width: 310 } });
