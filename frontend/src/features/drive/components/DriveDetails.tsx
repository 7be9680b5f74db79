import type { ReactElement } from 'react';
import { useSnapshot } from '../hooks/use-snapshot';
import { DatabaseSummary } from './DatabaseSummary';
import { JoinedCard } from './JoinedCard';
import { ProgressCard } from './ProgressCard';
import { TargetCard } from './TargetCard';
import { UpcomingCard } from './UpcomingCard';

/** The cards that go with the gauge in each run state. */
export function DriveDetails(): ReactElement {
  const state = useSnapshot((snapshot) => snapshot.state);
  switch (state) {
    case 'inSection':
      return (
        <>
          <TargetCard />
          <ProgressCard />
        </>
      );
    case 'joined':
      return (
        <>
          <JoinedCard />
          <ProgressCard />
        </>
      );
    case 'exited':
      return (
        <>
          <UpcomingCard hasSectionLink={false} />
          <ProgressCard />
        </>
      );
    case 'idle':
    case 'approaching':
    case 'abandoned':
      return (
        <>
          <UpcomingCard hasSectionLink />
          <DatabaseSummary />
        </>
      );
  }
}
