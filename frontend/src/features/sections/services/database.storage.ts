import { sectionsPayloadSchema } from '@tratta/core';
import { z } from 'zod';
import type { FileStorage } from '@/services/app-services';
import { createDocumentStorage, type DocumentStorage } from '@/storage/document-storage';
import type { SectionDatabase } from '../types/database.types';

const databaseSchema = z.object({
  meta: z.object({
    version: z.int(),
    downloadedAt: z.iso.datetime(),
    etag: z.string(),
    sectionCount: z.int(),
  }),
  sections: sectionsPayloadSchema.shape.sections,
});

export function createDatabaseStorage(files: FileStorage): DocumentStorage<SectionDatabase> {
  return createDocumentStorage(files, {
    name: 'database',
    formatVersion: 1,
    schema: databaseSchema,
  });
}
