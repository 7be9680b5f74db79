import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../session/session.context';
import { ControlButton } from '../ui/ControlButton';
import { ControlCard } from '../ui/ControlCard';
import { OptionRow } from '../ui/ControlRows';
import { EmptyMessage } from '../ui/EmptyMessage';
import { PresetButtons } from './PresetButtons';
import { RouteProgress } from './RouteProgress';
import { RouteSummary } from './RouteSummary';
import { SpeedControl } from './SpeedControl';

const TIME_SCALE_OPTIONS = [
  { value: 0, title: 'Pause' },
  { value: 1, title: '1×' },
  { value: 5, title: '5×' },
  { value: 20, title: '20×' },
  { value: 60, title: '60×' },
];

export function DriveCard({ onChangeRoute }: { onChangeRoute: () => void }): ReactElement {
  const { vehicle, timeControl, hasDeviceAdapters } = useSession();
  const drive = useStore(vehicle.state, (state) => state.drive);
  const { timeScale } = useStore(timeControl.state);

  if (!drive) {
    return (
      <ControlCard title="Drive" icon="speedometer-outline">
        <EmptyMessage icon="flag-outline" height={272}>
          Finish first run in the app. A drive down the A1 from Milan then starts by itself.
        </EmptyMessage>
      </ControlCard>
    );
  }
  return (
    <ControlCard
      title="Drive"
      icon="speedometer-outline"
      accessory={<ControlButton title="Change route" icon="search" onPress={onChangeRoute} />}
    >
      <RouteSummary sections={drive.plan.sections} />
      <RouteProgress drive={drive} />
      <PresetButtons plan={drive.plan} />
      <SpeedControl drive={drive} />
      {!hasDeviceAdapters && (
        <OptionRow
          label="Time"
          options={TIME_SCALE_OPTIONS}
          value={timeScale}
          onChange={timeControl.setTimeScale}
        />
      )}
    </ControlCard>
  );
}
