import { registerRootComponent } from 'expo';
import { Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { registerFallbackFont } from './simulator/page/fallback-font';
import { preserveInputFocus } from './simulator/page/input-focus';
import { ignoreNativeDriverWarning } from './simulator/page/native-driver-warning';
import {
  createSimulatorSession,
  type SimulatorSession,
} from './simulator/session/simulator-session';
import { Simulator } from './simulator/Simulator';

declare global {
  /** For the developer console, the browser tests and the screenshots. */
  var simulatorSession: Promise<SimulatorSession>;
}

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  registerFallbackFont();
  preserveInputFocus();
  ignoreNativeDriverWarning();
}

const hasDeviceAdapters = !isBrowser && process.env.EXPO_PUBLIC_DEVICE_ADAPTERS === 'true';
const sessionPromise = createSimulatorSession(hasDeviceAdapters);
globalThis.simulatorSession = sessionPromise;

function Root(): ReactElement {
  return (
    <SafeAreaProvider>
      <Suspense>
        <Simulator sessionPromise={sessionPromise} />
      </Suspense>
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
