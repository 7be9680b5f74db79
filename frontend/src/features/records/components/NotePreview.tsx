import type { ReactElement } from 'react';
import { IconCaption } from '@/components/ui/IconCaption';

/** The first line of a note, or nothing for an empty one. */
export function NotePreview({ note }: { note: string }): ReactElement | null {
  const [firstLine] = note.trim().split(/[\r\n]/);
  return firstLine ? (
    <IconCaption icon="document-text-outline" text={firstLine} numberOfLines={1} />
  ) : null;
}
