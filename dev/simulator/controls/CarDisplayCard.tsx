import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { HeadUnit } from '../car/HeadUnit';
import { useSession } from '../session/session.context';
import { ControlCard } from '../ui/ControlCard';
import { ControlSwitch } from '../ui/ControlRows';

export function CarDisplayCard(): ReactElement {
  const { carDisplay } = useSession().fakes;
  const { isConnected, panels } = useStore(carDisplay.state);

  const connectionSwitch = (
    <>
      <AppText variant="caption" isSecondary>
        Connected
      </AppText>
      <ControlSwitch label="Car connected" value={isConnected} onChange={carDisplay.setConnected} />
    </>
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
