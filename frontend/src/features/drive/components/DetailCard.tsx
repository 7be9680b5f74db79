import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useDriveLayout } from '../hooks/drive-layout.context';

/** A card below the gauge. In landscape it is beside the gauge, and grows to match its height. */
export function DetailCard({ style, ...props }: ComponentProps<typeof Card>): ReactElement {
  const { isLandscape } = useDriveLayout();
  return <Card style={[isLandscape && styles.growing, style]} {...props} />;
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, justifyContent: 'space-evenly' },
});
