import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { LocationCard } from '../controls/LocationCard';
import { useSession } from '../session/session.context';
import { COLORS } from '../ui/colors';
import { ControlButton } from '../ui/ControlButton';
import { ControlCard } from '../ui/ControlCard';

/** Simulates the system UI: the app's notification and its page in the system settings. */
export function BackgroundScreen(): ReactElement {
  const { lifecycle, location } = useSession().fakes;
  const subscription = useStore(location.state, (state) => state.subscription);

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.screen]}
      contentContainerStyle={styles.page}
    >
      <View style={styles.column}>
        <AppText variant="heading" style={styles.title}>
          Tratta is in the background
        </AppText>
        {subscription?.mode === 'background' && (
          <ControlCard title="Notification" icon="notifications-outline">
            <AppText variant="row">{subscription.notification.title}</AppText>
            <AppText variant="caption" isSecondary>
              {subscription.notification.body}
            </AppText>
          </ControlCard>
        )}
        <LocationCard />
        <ControlButton
          title="Return to Tratta"
          icon="arrow-undo-outline"
          onPress={() => lifecycle.setForeground(true)}
          style={styles.button}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.tones.neutral.fill },
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 56 },
  column: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: 12 },
  title: { textAlign: 'center', marginBottom: 8 },
  button: { justifyContent: 'center', minHeight: 48 },
});
