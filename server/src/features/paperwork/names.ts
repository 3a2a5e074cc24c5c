import { FILE_KINDS, type FileKind } from '@fleet/core/uploads';

// Two parts, a date and a folder must fit both a 255-byte name and Windows' 260-character path.
const PART_BYTES = 100;
const PART_CHARACTERS = 60;

const FORBIDDEN = /[<>:"/\\|?*\s\p{Cc}\p{Cs}\p{Cn}\p{Bidi_Control}]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|com[\d¹²³]|lpt[\d¹²³]) *(\.|$)/i;

function clip(text: string): string {
  const characters = Array.from(text).slice(0, PART_CHARACTERS);
  while (Buffer.byteLength(characters.join('')) > PART_BYTES) characters.pop();
  return characters.join('');
}

/** A user's text as part of a name that Windows, macOS and Linux all accept, and none hides. */
export function namePart(text: string, fallback: string): string {
  const visible = text
    .normalize('NFC')
    .replace(FORBIDDEN, ' ')
    .replace(/^[. ]+/, '');
  const part = clip(visible).replace(/[. ]+$/, '') || fallback;
  return WINDOWS_DEVICE.test(part) ? `_${part}` : part;
}

interface NamedFile {
  title: string;
  expiryDate: string;
  inHistory: boolean;
  fileName: string;
  kind: FileKind;
}

/** Gives each file of one archive its own path, such as `MOT (expires 2027-03-01) - scan.pdf`. */
export function pathGiver(): (file: NamedFile) => string {
  const taken = new Set<string>();
  // Windows and macOS ignore case, and macOS also ignores how an accent is encoded.
  const asCompared = (path: string) => path.toLowerCase().toUpperCase().normalize('NFD');

  return ({ title, expiryDate, inHistory, fileName, kind }) => {
    const ownExtension = new RegExp(`\\.(${FILE_KINDS[kind].extensions.join('|')})$`, 'i');
    const document = `${namePart(title, 'Document')} (expires ${expiryDate})`;
    const stem = `${inHistory ? 'History/' : ''}${document} - ${namePart(fileName.replace(ownExtension, ''), 'file')}`;

    let path = `${stem}.${kind}`;
    for (let copy = 2; taken.has(asCompared(path)); copy++) path = `${stem} (${copy}).${kind}`;
    taken.add(asCompared(path));
    return path;
  };
}
