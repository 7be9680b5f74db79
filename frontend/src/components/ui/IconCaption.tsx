import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/theme.context';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: string;
  iconColor?: string;
  numberOfLines?: number;
}

export function IconCaption({
  icon,
  text,
  color,
  iconColor = color,
  numberOfLines,
}: IconCaptionProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={iconColor} />
      <AppText
        variant="caption"
        color={color ?? palette.accent}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
