import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { COLORS } from './colors';

export interface OptionGroupProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value>(props: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, title }) => {
        const isSelected = value === props.value;
        return (
          <Pressable
            key={title}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 8, bottom: 8 }}
            onPress={() => props.onChange(value)}
            style={({ pressed }) => [
              styles.option,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="strong" style={isSelected ? styles.selectedTitle : styles.title}>
              {title}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    padding: 2,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.inset,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 30,
    paddingHorizontal: 6,
    borderRadius: 9,
  },
  selected: { backgroundColor: COLORS.primary },
  pressed: { opacity: 0.6 },
  title: { color: COLORS.secondaryText },
  selectedTitle: { color: COLORS.onPrimary },
});
