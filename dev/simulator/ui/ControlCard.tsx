import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';

interface ControlCardProps {
  title: string;
  icon: IconName;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function ControlCard({ title, icon, accessory, children }: ControlCardProps): ReactElement {
  return (
    <Card style={[styles.card, children !== undefined && styles.stretched]}>
      <View style={styles.header}>
        <Icon name={icon} size={16} />
        <AppText role="heading" variant="label" isSecondary style={styles.title}>
          {title}
        </AppText>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1, justifyContent: 'space-between' },
  card: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 22 },
  title: { flexGrow: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
