import type { ReactElement } from 'react';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { DatabaseSummary } from './DatabaseSummary';
import { JoinedCard } from './JoinedCard';
import { ProgressCard } from './ProgressCard';
import { TargetCard } from './TargetCard';
import { UpcomingCard } from './UpcomingCard';

/** The cards that go with the gauge in each run state. */
export function DriveDetails(): ReactElement {
  const state = useSnapshot((snapshot) => snapshot.state);
  const { isCompact, isLandscape } = useDriveLayout();
  // While approaching, the note needs the space.
  const hasDatabaseSummary = state !== 'approaching' || !(isCompact || isLandscape);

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
          {hasDatabaseSummary && <DatabaseSummary />}
        </>
      );
  }
}
