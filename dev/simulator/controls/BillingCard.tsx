import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../session/session.context';
import { ControlCard } from '../ui/ControlCard';
import { AccessorySwitch, OptionRow } from '../ui/ControlRows';

const AVAILABILITY_OPTIONS = [
  { value: 'available', title: 'Available' },
  { value: 'unavailable', title: 'Unavailable' },
  { value: 'hanging', title: 'Hangs' },
] as const;

const OUTCOME_OPTIONS = [
  { value: 'purchased', title: 'Succeeds' },
  { value: 'pending', title: 'Pending' },
  { value: 'cancelled', title: 'Cancels' },
  { value: 'failed', title: 'Fails' },
] as const;

export function BillingCard(): ReactElement {
  const { billing, backingStore } = useSession().fakes;
  const state = useStore(billing.state);
  const isPurchased = useStore(backingStore, (backingState) => backingState.isPurchased);

  const ownershipSwitch = (
    <AccessorySwitch
      caption="Premium owned"
      label="Premium owned"
      value={isPurchased}
      onChange={isPurchased ? billing.refundPurchase : billing.completePendingPurchase}
    />
  );
  return (
    <ControlCard title="Billing" icon="card-outline" accessory={ownershipSwitch}>
      <OptionRow
        label="Store"
        options={AVAILABILITY_OPTIONS}
        value={state.availability}
        onChange={(availability) => billing.state.setState({ availability })}
      />
      <OptionRow
        label="Purchase"
        options={OUTCOME_OPTIONS}
        value={state.buyOutcome}
        onChange={(buyOutcome) => billing.state.setState({ buyOutcome })}
      />
    </ControlCard>
  );
}
