import type { FileStorage } from '@/services/app-services';
import {
  FIRST_SEQUENCE,
  isPrefixOfFirstSave,
  parseCopy,
  serializeCopy,
  type DocumentCopy,
  type DocumentFormat,
} from './document-format';

interface LoadResult<Data> {
  /** The newest valid copy, or `null` when there is none. */
  data: Data | null;
  /** Set when a file can hold data that was not loaded. A save would destroy that data. */
  error: 'unreadable' | 'newerFormat' | null;
  /** True when the latest save stopped before both files held `data`. */
  hasOutdatedCopy: boolean;
}

/** The caller loads first, and runs one operation at a time. */
export interface DocumentStorage<Data> {
  /** Never rejects. */
  loadDocument: () => Promise<LoadResult<Data>>;
  saveDocument: (data: Data) => Promise<void>;
  deleteDocument: () => Promise<void>;
}

const READ_FAILURE = Symbol('read failure');

type FileContent = string | null | typeof READ_FAILURE;

function getSequence(copy: DocumentCopy<unknown>): number {
  return copy.status === 'valid' ? copy.sequence : FIRST_SEQUENCE - 1;
}

function findLoadError(
  copies: DocumentCopy<unknown>[],
  isNeverSaved: boolean,
): LoadResult<unknown>['error'] {
  const statuses = copies.map((copy) => copy.status);
  if (statuses.includes('newerFormat')) return 'newerFormat';
  if (statuses.includes('unreadable')) return 'unreadable';
  return statuses.includes('valid') || isNeverSaved ? null : 'unreadable';
}

/**
 * Stores one JSON document in two files, because no file operation is atomic. A save writes both,
 * the older one first: one file is complete at every instant, and no deleted data remains after it.
 */
export function createDocumentStorage<Data>(
  files: FileStorage,
  format: DocumentFormat<Data>,
): DocumentStorage<Data> {
  const fileNameA = `${format.name}.a.json`;
  const fileNameB = `${format.name}.b.json`;
  let [olderFileName, newerFileName] = [fileNameA, fileNameB];
  let nextSequence = FIRST_SEQUENCE;

  function readContent(fileName: string): Promise<FileContent> {
    return files.readFile(fileName).catch(() => READ_FAILURE);
  }

  function parseContent(content: FileContent): DocumentCopy<Data> {
    return content === READ_FAILURE ? { status: 'unreadable' } : parseCopy(format, content);
  }

  async function loadDocument(): Promise<LoadResult<Data>> {
    const [contentA, contentB] = await Promise.all([
      readContent(fileNameA),
      readContent(fileNameB),
    ]);
    const copyA = parseContent(contentA);
    const copyB = contentB === contentA ? copyA : parseContent(contentB);
    const isCopyANewer = getSequence(copyA) > getSequence(copyB);
    const newestCopy = isCopyANewer ? copyA : copyB;
    [olderFileName, newerFileName] = isCopyANewer ? [fileNameB, fileNameA] : [fileNameA, fileNameB];
    nextSequence = getSequence(newestCopy) + 1;

    // The first save creates file B only after file A is complete.
    const isNeverSaved =
      contentB === null && contentA !== READ_FAILURE && isPrefixOfFirstSave(format, contentA ?? '');
    const data = newestCopy.status === 'valid' ? newestCopy.data : null;
    return {
      data,
      error: findLoadError([copyA, copyB], isNeverSaved),
      hasOutdatedCopy: data !== null && contentA !== contentB,
    };
  }

  async function saveDocument(data: Data): Promise<void> {
    const content = serializeCopy(format, nextSequence, data);
    await files.writeFile(olderFileName, content);
    nextSequence += 1;
    [olderFileName, newerFileName] = [newerFileName, olderFileName];
    await files.writeFile(olderFileName, content);
  }

  async function deleteDocument(): Promise<void> {
    await files.deleteFile(olderFileName);
    await files.deleteFile(newerFileName);
    [olderFileName, newerFileName] = [fileNameA, fileNameB];
    nextSequence = FIRST_SEQUENCE;
  }

  return { loadDocument, saveDocument, deleteDocument };
}
