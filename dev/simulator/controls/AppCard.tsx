import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useSession } from '../session/session.context';
import { ControlButton } from '../ui/ControlButton';
import { ControlCard } from '../ui/ControlCard';

export function AppCard(): ReactElement {
  const { resetApp } = useSession();
  const buttons = (
    <>
      <ControlButton title="Relaunch" icon="refresh" onPress={() => void reloadAppAsync()} />
      <ControlButton title="Reset" icon="trash-outline" onPress={() => void resetApp()} />
    </>
  );
  return <ControlCard title="App" icon="apps-outline" accessory={buttons} />;
}
