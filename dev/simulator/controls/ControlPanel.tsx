import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RuntimeContext } from '@/runtime/runtime.context';
import { useSession } from '../session/session.context';
import { COLORS } from '../ui/colors';
import { AppCard } from './AppCard';
import { BillingCard } from './BillingCard';
import { CarDisplayCard } from './CarDisplayCard';
import { DriveCard } from './DriveCard';
import { LocationCard } from './LocationCard';
import { PanelHeader } from './PanelHeader';
import { PhoneCard } from './PhoneCard';
import { RoutePicker } from './RoutePicker';
import { VoiceCard } from './VoiceCard';

interface ControlPanelProps {
  style: StyleProp<ViewStyle>;
  /** Given when the panel covers the app. */
  onClose?: () => void;
}

export function ControlPanel({ style, onClose }: ControlPanelProps): ReactElement {
  const { runtime, hasDeviceAdapters } = useSession();
  const [isPickerOpen, setPickerOpen] = useState(false);

  return (
    <SafeAreaView id="simulator-controls" style={[styles.panel, style]}>
      {isPickerOpen ? (
        <RuntimeContext value={runtime}>
          <RoutePicker onClose={() => setPickerOpen(false)} />
        </RuntimeContext>
      ) : (
        <>
          <PanelHeader onClose={onClose} />
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.columns}>
            <View style={styles.column}>
              <DriveCard onChangeRoute={() => setPickerOpen(true)} />
              <LocationCard />
              <BillingCard />
              <AppCard />
            </View>
            {!hasDeviceAdapters && (
              <View style={styles.column}>
                <CarDisplayCard />
                <VoiceCard />
                <PhoneCard />
              </View>
            )}
          </ScrollView>
        </>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', backgroundColor: COLORS.page },
  scrollView: { flexGrow: 0 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 16, paddingTop: 0 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 380, gap: 12 },
});
