import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useI18n } from '@/i18n/use-i18n';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { selectLimit } from '../utils/snapshot-selectors';
import { DetailCard } from './DetailCard';
import { LimitPanel } from './LimitPanel';

export function JoinedCard(): ReactElement | null {
  const { messages } = useI18n();
  const { isCompact } = useDriveLayout();
  const limit = useSnapshot(selectLimit);
  if (!limit) return null;

  return (
    <DetailCard>
      <LimitPanel {...limit}>
        <AppText variant={isCompact ? 'strong' : 'row'}>{messages.drive.joinedDetail}</AppText>
      </LimitPanel>
    </DetailCard>
  );
}
