import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { createSpeedFigure } from '@/i18n/figures';
import { useI18n } from '@/i18n/use-i18n';
import { usePalette } from '@/theme/theme.context';
import { useDriveLayout } from '../hooks/drive-layout.context';
import { useSnapshot } from '../hooks/use-snapshot';
import { DetailCard } from './DetailCard';
import { LargeFigure } from './LargeFigure';
import { LimitPanel } from './LimitPanel';

export function TargetCard(): ReactElement | null {
  const palette = usePalette();
  const i18n = useI18n();
  const { isCompact } = useDriveLayout();
  const run = useSnapshot((snapshot) =>
    snapshot.state === 'inSection' ? { targetKmh: snapshot.targetKmh, ...snapshot.limit } : null,
  );
  if (!run) return null;

  const { drive } = i18n.messages;
  return (
    <DetailCard>
      <LimitPanel limitKmh={run.limitKmh} reason={run.reason}>
        {run.targetKmh === null ? (
          <AppText
            role="alert"
            variant={isCompact ? 'strong' : 'subheading'}
            color={palette.tones.red.text}
          >
            {drive.reduceSpeed}
          </AppText>
        ) : (
          <LargeFigure
            {...createSpeedFigure(drive.targetSpeed, run.targetKmh, i18n)}
            unit={drive.targetUnit}
          />
        )}
      </LimitPanel>
    </DetailCard>
  );
}
