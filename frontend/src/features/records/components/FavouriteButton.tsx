import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { formatSectionTitle } from '@/features/sections/utils/section-text';
import { useI18n } from '@/i18n/use-i18n';
import { useRuntime } from '@/runtime/runtime.context';
import { usePalette } from '@/theme/theme.context';
import { useRecord } from '../hooks/use-record';
import type { SectionIdentity } from '../types/records.types';

export function FavouriteButton({ section }: { section: SectionIdentity }): ReactElement {
  const palette = usePalette();
  const { messages } = useI18n();
  const { records } = useRuntime();
  const { favourite } = useRecord(section.id);

  return (
    <IconButton
      role="checkbox"
      aria-checked={favourite}
      label={`${messages.common.favourite}: ${formatSectionTitle(section)}`}
      icon={favourite ? 'star' : 'star-outline'}
      color={favourite ? palette.star : palette.secondaryText}
      onPress={() => void records.updateRecord(section, { favourite: !favourite })}
    />
  );
}
