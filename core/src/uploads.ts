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
export type FileFamily = (typeof FILE_KINDS)[FileKind]['family'];

export const MAX_FILE_NAME_LENGTH = 255;

/** Why a file is refused. Each is the `code` of the server's refusal too. */
export const UPLOAD_FAULTS = {
  too_large: `is larger than ${MAX_FILE_BYTES / 1024 / 1024} MB`,
  empty_file: 'is empty',
  type_not_allowed: 'is not a PDF, Word, Excel, JPG, PNG or HEIC file',
  too_many_files: `was not added: a document holds at most ${MAX_FILES_PER_DOCUMENT} files`,
} as const;
export type UploadFault = keyof typeof UPLOAD_FAULTS;

const OTHER_TYPES = new Set(
  `ppt pptx pps ppsx odp odt ods key pages numbers csv txt html htm xml json eml msg epub xps
   zip rar 7z gz tgz tar bz2 xz iso dmg exe msi dll bat cmd sh js jar apk ipa
   gif bmp tif tiff webp avif svg psd dng mp3 m4a wav mp4 mov avi mkv webm`.split(/\s+/),
);

const extensionOf = (name: string): string => /\.([^.]+)$/.exec(name.trim())?.[1]?.toLowerCase() ?? '';

const hasExtensionOf = (name: string, kind: FileKind): boolean =>
  FILE_KINDS[kind].extensions.some((extension) => extension === extensionOf(name));

/** What a name claims. Only the content says what a file is. */
export const kindByName = (name: string): FileKind | undefined =>
  FILE_KIND_NAMES.find((kind) => hasExtensionOf(name, kind));

export function sizeFault(sizeBytes: number): UploadFault | undefined {
  if (sizeBytes === 0) return 'empty_file';
  return sizeBytes > MAX_FILE_BYTES ? 'too_large' : undefined;
}

/** The app's check before it sends anything. An odd name passes, and the server judges the content. */
export function firstCheck(name: string, sizeBytes: number, filesSoFar: number): UploadFault | undefined {
  if (OTHER_TYPES.has(extensionOf(name))) return 'type_not_allowed';
  return sizeFault(sizeBytes) ?? (filesSoFar >= MAX_FILES_PER_DOCUMENT ? 'too_many_files' : undefined);
}

/** A name as it is kept: one line, with no slash and no mark that reverses text, and cut to fit. */
export function tidyFileName(name: string): string {
  const tidy = name
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(/[/\\]/g, '-')
    .trim();
  if (tidy.length <= MAX_FILE_NAME_LENGTH) return tidy;
  const ending = /\.\w{1,5}$/.exec(tidy)?.[0] ?? '';
  return tidy.slice(0, MAX_FILE_NAME_LENGTH - ending.length).replace(/[\p{Cs}\s]+$/u, '') + ending;
}

/** Other programs open a file by its extension, so a download always ends in that of its true type. */
export const downloadName = ({ fileName, kind }: { fileName: string; kind: FileKind }): string =>
  hasExtensionOf(fileName, kind) ? fileName : `${fileName}.${kind}`;
