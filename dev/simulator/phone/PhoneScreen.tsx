import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '@/App';
import { useSession } from '../session/session.context';
import { BackgroundScreen } from './BackgroundScreen';
import { SystemBars } from './SystemBars';

/** What the simulated phone shows. The app stays mounted in the background, as on a phone. */
export function PhoneScreen({ hasSystemInsets }: { hasSystemInsets: boolean }): ReactElement {
  const { fakes, runtimePromise } = useSession();
  const isForeground = useStore(fakes.lifecycle.state, (state) => state.isForeground);

  return (
    <>
      <View id="app" aria-hidden={!isForeground} style={styles.app}>
        <App runtimePromise={runtimePromise} />
      </View>
      {!isForeground && <BackgroundScreen />}
      {!hasSystemInsets && <SystemBars />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
