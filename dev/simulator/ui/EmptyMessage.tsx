import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { COLORS } from './colors';

interface EmptyMessageProps {
  icon: IconName;
  /** The height of the content that replaces the message, so that the layout does not shift. */
  height: number;
  children: string;
}

export function EmptyMessage({ icon, height, children }: EmptyMessageProps): ReactElement {
  return (
    <View style={[styles.container, { height }]}>
      <Icon name={icon} size={28} color={COLORS.secondaryText} />
      <AppText variant="caption" isSecondary style={styles.message}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: 8 },
  message: { maxWidth: 270, lineHeight: 19, textAlign: 'center' },
});
