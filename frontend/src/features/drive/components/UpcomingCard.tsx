import type { DriveSnapshot, EffectiveLimit, Section } from '@tratta/core';
import type { ReactElement } from 'react';
import { Divider } from '@/components/ui/Divider';
import { createDistanceFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { DetailCard } from './DetailCard';
import { LargeFigure } from './LargeFigure';
import { LimitPanel } from './LimitPanel';
import { NoSectionCard } from './NoSectionCard';
import { UpcomingSectionLink } from './UpcomingSectionLink';

interface Upcoming extends EffectiveLimit {
  section: Section;
  distanceM: number;
  isApproaching: boolean;
}

function selectUpcoming(snapshot: DriveSnapshot): Upcoming | null {
  if (!('upcoming' in snapshot) || !snapshot.upcoming || snapshot.gpsStatus === 'lost') return null;
  const { section, distanceM, limit } = snapshot.upcoming;
  return { section, distanceM, ...limit, isApproaching: snapshot.state === 'approaching' };
}

export function UpcomingCard({ hasSectionLink }: { hasSectionLink: boolean }): ReactElement {
  const palette = usePalette();
  const i18n = useI18n();
  const upcoming = useSnapshot(selectUpcoming);
  if (!upcoming) return <NoSectionCard />;

  const { section, distanceM, isApproaching, ...limit } = upcoming;
  const label = isApproaching
    ? i18n.messages.drive.sectionStartsIn
    : i18n.messages.drive.nextSectionIn;
  return (
    <DetailCard style={isApproaching && { borderColor: palette.accent }}>
      <LimitPanel {...limit}>
        <LargeFigure {...createDistanceFigure(label, distanceM, i18n)} />
      </LimitPanel>
      {hasSectionLink && (
        <>
          <Divider />
          <UpcomingSectionLink section={section} isApproaching={isApproaching} />
        </>
      )}
    </DetailCard>
  );
}
