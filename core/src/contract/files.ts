import { z } from 'zod';
import { FILE_KIND_NAMES } from '../uploads';
import { idValue } from './replies';

export const fileReply = z.object({
  id: idValue,
  documentId: idValue,
  storageKey: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  kind: z.enum(FILE_KIND_NAMES),
  sizeBytes: z.number(),
  sha256: z.string(),
});
export type DocumentFile = z.infer<typeof fileReply>;
