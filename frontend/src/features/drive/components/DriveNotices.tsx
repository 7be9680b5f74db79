import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useDriveNotices } from '../hooks/use-drive-notices';

/** Notices take their space from the gauge, so only the most urgent are shown. */
export function DriveNotices(): ReactElement[] {
  const { isCompact, isLandscape } = useDriveLayout();
  const maxCount = isCompact || isLandscape ? 1 : 2;
  return useDriveNotices()
    .slice(0, maxCount)
    .map((notice) => <Notice key={notice.title} {...notice} />);
}
