import type { ReactElement } from 'react';
import { CompactNotice, Notice } from '@/components/ui/Notice';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useDriveNotices } from '../hooks/use-drive-notices';

/** Notices take their space from the gauge, so only the most urgent are shown. */
export function DriveNotices(): ReactElement[] {
  const { isCompact, isLandscape } = useDriveLayout();
  const notices = useDriveNotices().slice(0, isCompact || isLandscape ? 1 : 2);
  const NoticeComponent = isCompact ? CompactNotice : Notice;
  return notices.map((notice) => <NoticeComponent key={notice.title} {...notice} />);
}
