import type { Section } from '@tratta/core';
import type { ReadableStore } from '@/state/readable-store';

/** What a record keeps of its section, so that a delisted section stays recognisable. */
export type SectionIdentity = Pick<Section, 'id' | 'road' | 'direction' | 'startName' | 'endName'>;

export interface UserSectionRecord extends Omit<SectionIdentity, 'id'> {
  sectionId: string;
  favourite: boolean;
  muted: boolean;
  note: string;
  createdAt: string;
  updatedAt: string;
}

export type RecordChanges = Partial<Pick<UserSectionRecord, 'favourite' | 'muted' | 'note'>>;

/** With `unreadable` and `newerFormat` the stored file is left as it is, and edits stay in memory. */
type RecordsStorageError = 'writeFailed' | 'unreadable' | 'newerFormat';

export interface RecordsState {
  /** Keyed by section id. It includes edits that are not stored yet. */
  records: ReadonlyMap<string, UserSectionRecord>;
  isSaving: boolean;
  storageError: RecordsStorageError | null;
}

/** No method rejects: a failure is reported in `storageError`. */
export interface RecordsStore extends ReadableStore<RecordsState> {
  /**
   * Applies `changes` at once and stores them. Writes are coalesced, so it can be called on every
   * keystroke. A record with no star, mute or note is removed.
   */
  updateRecord: (section: SectionIdentity, changes: RecordChanges) => Promise<void>;
  retrySave: () => Promise<void>;
  /** Resolves to whether every record is gone from every file. */
  deleteAllRecords: () => Promise<boolean>;
}
