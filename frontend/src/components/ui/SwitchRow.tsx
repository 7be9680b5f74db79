import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '@/theme/theme.context';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'body'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself takes no touch or focus. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={row.title}
      accessibilityHint={row.body}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={palette.onPrimary}
            trackColor={{ false: palette.switchTrack, true: palette.primary }}
            ios_backgroundColor={palette.switchTrack}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'flex-start', pointerEvents: 'none' },
});
