import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { COLORS } from './colors';
import { OptionGroup, type OptionGroupProps } from './OptionGroup';

/** react-native-web takes the colour of the checked thumb from a prop of its own. */
const THUMB_COLORS = { thumbColor: COLORS.onPrimary, activeThumbColor: COLORS.onPrimary };

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ControlRow(props: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{props.label}</AppText>
      {props.children}
    </View>
  );
}

function ControlSwitch({ label, value, onChange }: SwitchProps): ReactElement {
  return (
    <Switch
      {...THUMB_COLORS}
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: COLORS.switchTrack, true: COLORS.primary }}
    />
  );
}

/** A switch for the title row of a card. `caption` is its visible text. */
export function AccessorySwitch({
  caption,
  ...props
}: SwitchProps & { caption: string }): ReactElement {
  return (
    <>
      <AppText variant="caption" isSecondary>
        {caption}
      </AppText>
      <ControlSwitch {...props} />
    </>
  );
}

export function ControlSwitchRow(props: SwitchProps): ReactElement {
  return (
    <ControlRow label={props.label}>
      <ControlSwitch {...props} />
    </ControlRow>
  );
}

export function OptionRow<Value>(props: OptionGroupProps<Value>): ReactElement {
  return (
    <ControlRow label={props.label}>
      <OptionGroup {...props} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 24,
  },
  label: { minWidth: 80 },
});
