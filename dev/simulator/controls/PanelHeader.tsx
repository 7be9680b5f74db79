import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '@/components/ui/AppMark';
import { AppText } from '@/components/ui/AppText';
import { useSession } from '../session/session.context';
import { ControlButton } from '../ui/ControlButton';

export function PanelHeader({ onClose }: { onClose?: () => void }): ReactElement {
  const { resetApp } = useSession();
  return (
    <View style={styles.header}>
      <AppMark size={46} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          Tratta simulator
        </AppText>
        <AppText variant="caption" isSecondary>
          The real app, on a simulated drive.
        </AppText>
      </View>
      <View style={styles.actions}>
        <ControlButton title="Relaunch" icon="refresh" onPress={() => void reloadAppAsync()} />
        <ControlButton title="Reset" icon="trash-outline" onPress={() => void resetApp()} />
        {onClose && <ControlButton title="Close" icon="close" onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12, padding: 16 },
  titles: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: 8 },
});
