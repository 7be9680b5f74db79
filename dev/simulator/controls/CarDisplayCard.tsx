import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { HeadUnit } from '../car/HeadUnit';
import { useSession } from '../session/session.context';
import { ControlCard } from '../ui/ControlCard';
import { AccessorySwitch } from '../ui/ControlRows';

export function CarDisplayCard(): ReactElement {
  const { carDisplay } = useSession().fakes;
  const { isConnected, panels } = useStore(carDisplay.state);

  const connectionSwitch = (
    <AccessorySwitch
      caption="Connected"
      label="Car connected"
      value={isConnected}
      onChange={carDisplay.setConnected}
    />
  );
  return (
    <ControlCard title="Car display" icon="car-outline" accessory={connectionSwitch}>
      <HeadUnit
        panel={isConnected ? panels.at(-1) : undefined}
        onMute={carDisplay.pressMuteAction}
      />
    </ControlCard>
  );
}
