import { z } from 'zod';
import type { FileStorage } from '@/services/app-services';
import { createDocumentStorage, type DocumentStorage } from '@/storage/document-storage';
import type { UserSectionRecord } from '../types/records.types';

const recordSchema = z.object({
  sectionId: z.string(),
  road: z.string(),
  direction: z.string(),
  startName: z.string(),
  endName: z.string(),
  favourite: z.boolean(),
  muted: z.boolean(),
  note: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export function createRecordsStorage(files: FileStorage): DocumentStorage<UserSectionRecord[]> {
  return createDocumentStorage(files, {
    name: 'records',
    formatVersion: 1,
    schema: z.array(recordSchema),
  });
}
