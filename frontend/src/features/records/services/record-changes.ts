import type {
  RecordChanges,
  RecordsState,
  SectionIdentity,
  UserSectionRecord,
} from '../types/records.types';
import { truncateNote } from './note-length';

type RecordMap = RecordsState['records'];

export function applyRecordChanges(
  records: RecordMap,
  { id: sectionId, road, direction, startName, endName }: SectionIdentity,
  changes: RecordChanges,
  isoTime: string,
): RecordMap {
  const previousRecord = records.get(sectionId);
  const record: UserSectionRecord = {
    sectionId,
    road,
    direction,
    startName,
    endName,
    favourite: changes.favourite ?? previousRecord?.favourite ?? false,
    muted: changes.muted ?? previousRecord?.muted ?? false,
    note: truncateNote(changes.note ?? previousRecord?.note ?? ''),
    createdAt: previousRecord?.createdAt ?? isoTime,
    updatedAt: isoTime,
  };
  const updatedRecords = new Map(records);
  if (record.favourite || record.muted || record.note !== '') updatedRecords.set(sectionId, record);
  else updatedRecords.delete(sectionId);
  return updatedRecords;
}

/**
 * Combines `storedRecords` with `unsavedRecords`, which were created while the files could not be
 * read. The user had not seen the stored values, so none of them is replaced.
 */
export function mergeRecords(
  storedRecords: UserSectionRecord[],
  unsavedRecords: RecordMap,
): RecordMap {
  const mergedRecords = new Map(unsavedRecords);
  for (const stored of storedRecords) {
    const unsaved = unsavedRecords.get(stored.sectionId);
    mergedRecords.set(stored.sectionId, unsaved ? mergeRecord(stored, unsaved) : stored);
  }
  return mergedRecords;
}

function mergeRecord(stored: UserSectionRecord, unsaved: UserSectionRecord): UserSectionRecord {
  return {
    ...unsaved,
    favourite: stored.favourite || unsaved.favourite,
    muted: stored.muted || unsaved.muted,
    note: truncateNote([stored.note, unsaved.note].filter(Boolean).join('\n')),
    createdAt: stored.createdAt,
  };
}
