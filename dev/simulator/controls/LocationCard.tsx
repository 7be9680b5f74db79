import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import type { FakeLocationState } from '../../fakes/fake-location';
import { useSession } from '../session/session.context';
import { ControlCard } from '../ui/ControlCard';
import { ControlSwitchRow, OptionRow } from '../ui/ControlRows';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', title: 'Ask' },
  { value: 'denied', title: 'Never' },
  { value: 'whileInUse', title: 'In use' },
  { value: 'always', title: 'Always' },
] as const;

function formatUpdateMode({ subscription }: FakeLocationState): string {
  if (!subscription) return 'No updates';
  return subscription.mode === 'background' ? 'Background updates' : 'Foreground updates';
}

export function LocationCard(): ReactElement {
  const { fakes, vehicle } = useSession();
  const { setAccess } = fakes.location;
  const access = useStore(fakes.backingStore, (state) => state.locationAccess);
  const hasGpsSignal = useStore(vehicle.state, (state) => state.hasGpsSignal);
  const updateMode = useStore(fakes.location.state, formatUpdateMode);

  return (
    <ControlCard
      title="Location"
      icon="navigate-outline"
      accessory={
        <AppText variant="caption" isSecondary>
          {updateMode}
        </AppText>
      }
    >
      <OptionRow
        label="Permission"
        options={PERMISSION_OPTIONS}
        value={access.permission}
        onChange={(permission) => setAccess({ permission })}
      />
      <ControlSwitchRow
        label="GPS signal"
        value={hasGpsSignal}
        onChange={(value) => vehicle.state.setState({ hasGpsSignal: value })}
      />
      <ControlSwitchRow
        label="Precise location"
        value={access.isPrecise}
        onChange={(isPrecise) => setAccess({ isPrecise })}
      />
      <ControlSwitchRow
        label="Location services"
        value={access.areServicesEnabled}
        onChange={(areServicesEnabled) => setAccess({ areServicesEnabled })}
      />
    </ControlCard>
  );
}
