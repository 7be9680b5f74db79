import { use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlPanel } from './controls/ControlPanel';
import { ControlsButton } from './phone/ControlsButton';
import { DeviceToolbar } from './phone/DeviceToolbar';
import { PhoneFrame } from './phone/PhoneFrame';
import { PhoneScreen } from './phone/PhoneScreen';
import { useScreenLayout, type DeviceSelection } from './phone/use-screen-layout';
import { SessionContext } from './session/session.context';
import type { SimulatorSession } from './session/simulator-session';
import { COLORS } from './ui/colors';

const DEFAULT_DEVICE: DeviceSelection = { deviceName: 'phone', isLandscape: false };

/** The app has the same position in the tree in both layouts, so a resize never remounts it. */
export function Simulator(props: { sessionPromise: Promise<SimulatorSession> }): ReactElement {
  const session = use(props.sessionPromise);
  const [device, setDevice] = useState(DEFAULT_DEVICE);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const layout = useScreenLayout(device);
  const { isFramed, hasSystemInsets, previewPaneWidth } = layout;

  return (
    <SessionContext value={session}>
      <View style={styles.page}>
        <View
          aria-hidden={isPanelOpen && !isFramed}
          style={[isFramed && styles.previewPane, { width: previewPaneWidth }]}
        >
          <PhoneFrame layout={layout}>
            <PhoneScreen hasSystemInsets={hasSystemInsets} />
            {!isFramed && (
              <ControlsButton
                hasSystemInsets={hasSystemInsets}
                onPress={() => setPanelOpen(true)}
              />
            )}
          </PhoneFrame>
          {isFramed && <DeviceToolbar selection={device} onChange={setDevice} />}
        </View>
        {isFramed && <ControlPanel style={styles.sidePanel} />}
        {!isFramed && isPanelOpen && (
          <ControlPanel style={StyleSheet.absoluteFill} onClose={() => setPanelOpen(false)} />
        )}
      </View>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.page,
  },
  previewPane: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 26,
    paddingTop: 12,
  },
  sidePanel: { flex: 1, maxWidth: 1180 },
});
