export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILES_PER_DOCUMENT = 10;

/** The allowed file types, each named for its usual extension. */
export const FILE_KINDS = {
  pdf: { family: 'pdf', mimeType: 'application/pdf', extensions: ['pdf'] },
  doc: { family: 'word', mimeType: 'application/msword', extensions: ['doc'] },
  docx: {
    family: 'word',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    extensions: ['docx'],
  },
  xls: { family: 'excel', mimeType: 'application/vnd.ms-excel', extensions: ['xls'] },
  xlsx: {
    family: 'excel',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    extensions: ['xlsx'],
  },
  jpg: { family: 'picture', mimeType: 'image/jpeg', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
  png: { family: 'picture', mimeType: 'image/png', extensions: ['png'] },
  heic: { family: 'picture', mimeType: 'image/heic', extensions: ['heic', 'heif'] },
} as const;

export type FileKind = keyof typeof FILE_KINDS;
export const FILE_KIND_NAMES = Object.keys(FILE_KINDS) as FileKind[];
