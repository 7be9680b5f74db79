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
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.grid}>
            <View style={styles.cell}>
              <DriveCard onChangeRoute={() => setPickerOpen(true)} />
            </View>
            {!hasDeviceAdapters && (
              <View style={styles.cell}>
                <CarDisplayCard />
              </View>
            )}
            {!hasDeviceAdapters && (
              <View style={styles.cell}>
                <VoiceCard />
              </View>
            )}
            <View style={styles.cell}>
              <LocationCard />
            </View>
            {!hasDeviceAdapters && (
              <View style={styles.cell}>
                <PhoneCard />
              </View>
            )}
            <View style={styles.cell}>
              <BillingCard />
              <AppCard />
            </View>
          </ScrollView>
        </>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', backgroundColor: COLORS.page },
  scrollView: { flexGrow: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 16, paddingTop: 0 },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 380, gap: 12 },
});
