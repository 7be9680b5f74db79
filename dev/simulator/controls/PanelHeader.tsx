import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '@/components/ui/AppMark';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS } from '../ui/colors';

export function PanelHeader({ onClose }: { onClose?: () => void }): ReactElement {
  return (
    <View style={styles.header}>
      <AppMark size={44} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          Tratta simulator
        </AppText>
        {!onClose && (
          <AppText variant="caption" isSecondary>
            The real app and the real sections, on a simulated drive.
          </AppText>
        )}
      </View>
      {onClose && (
        <IconButton
          icon="close"
          label="Close simulator controls"
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 16 },
  titles: { flex: 1 },
  closeButton: { backgroundColor: COLORS.inset },
});
