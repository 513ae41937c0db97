import { z } from 'zod';
import { defineRecord, field, LIMITS, type RowOf } from '../common';

export const DOCUMENT_FORMATS = ['pdf', 'docx'] as const;
export const DOCUMENT_CATEGORIES = [
  'articles',
  'ein_letter',
  'operating_agreement',
  'bylaws',
  'contract',
  'tax',
  'filing',
  'other',
] as const;

const documents = defineRecord({
  label: 'document',
  scope: 'entity',
  fields: {
    entityId: field.id(),
    fileName: field.text(255),
    mime: field.choice(DOCUMENT_FORMATS),
    category: field.choice(DOCUMENT_CATEGORIES).default('other'),
    sizeBytes: field.wholeNumber({ min: 1, max: LIMITS.fileBytes }),
    iv: z.base64().length(16),
    wrappedFileKey: z.base64().max(200),
  },
  serverFields: { storagePath: z.string(), uploadedAt: field.timestamp() },
  title: (document) => document.fileName,
});

export const vaultRecordTypes = { documents };

export type VaultDocument = RowOf<typeof documents>;
