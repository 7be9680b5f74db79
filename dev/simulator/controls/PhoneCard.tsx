import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../session/session.context';
import { ControlCard } from '../ui/ControlCard';
import { ControlSwitchRow, OptionRow } from '../ui/ControlRows';

const TIME_OF_DAY_OPTIONS = [
  { value: 'now', title: 'Now' },
  { value: 'day', title: 'Day' },
  { value: 'night', title: 'Night' },
] as const;

const LANGUAGE_OPTIONS = [
  { value: 'en', title: 'English' },
  { value: 'it', title: 'Italiano' },
] as const;

export function PhoneCard(): ReactElement {
  const { fakes, systemSettings } = useSession();
  const settings = useStore(systemSettings);
  const { isForeground } = useStore(fakes.lifecycle.state);
  const isDiskFull = useStore(fakes.files.state, (state) => state.isDiskFull);

  function setDiskFull(value: boolean): void {
    fakes.files.state.setState({ isDiskFull: value });
    fakes.keyValues.state.setState({ isDiskFull: value });
  }

  return (
    <ControlCard title="Phone" icon="phone-portrait-outline">
      <OptionRow
        label="Time of day"
        options={TIME_OF_DAY_OPTIONS}
        value={settings.timeOfDay}
        onChange={(timeOfDay) => systemSettings.setState({ timeOfDay })}
      />
      <OptionRow
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => systemSettings.setState({ language })}
      />
      <ControlSwitchRow
        label="Network"
        value={settings.isOnline}
        onChange={(isOnline) => systemSettings.setState({ isOnline })}
      />
      <ControlSwitchRow
        label="App in foreground"
        value={isForeground}
        onChange={fakes.lifecycle.setForeground}
      />
      <ControlSwitchRow label="Disk full" value={isDiskFull} onChange={setDiskFull} />
    </ControlCard>
  );
}
