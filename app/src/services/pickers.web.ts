import { getDocumentAsync } from 'expo-document-picker';
import type { FileSource, PickedFile, Picking } from './picked-file';

/** A phone's browser offers its camera and photos from the one file input. */
export const FILE_SOURCES: FileSource[] = ['files'];

const toPicked = (blob: File, uri = URL.createObjectURL(blob)): PickedFile => ({
  name: blob.name,
  sizeBytes: blob.size,
  uri,
  blob,
});

export async function pickFrom(_source: FileSource): Promise<Picking> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => (file ? [toPicked(file, uri)] : []));
}

/** Takes files dropped or pasted anywhere on the page. Gives the function that stops watching. */
export function watchDrops(onFiles: (files: PickedFile[]) => void, onHover: (hovering: boolean) => void) {
  const watching = new AbortController();
  const { signal } = watching;

  function take(event: Event, transfer: DataTransfer | null): void {
    if (!transfer?.files.length) return;
    event.preventDefault();
    onFiles([...transfer.files].map((file) => toPicked(file)));
  }

  function hover(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onHover(true);
  }

  function drop(event: DragEvent): void {
    onHover(false);
    take(event, event.dataTransfer);
  }

  function paste(event: ClipboardEvent): void {
    // Text copied from Word or Excel comes with a picture of itself, and a field wants the text.
    const inField = event.target instanceof HTMLElement && event.target.matches('input, textarea');
    if (!(inField && event.clipboardData?.types.includes('text/plain'))) take(event, event.clipboardData);
  }

  document.addEventListener('dragover', hover, { signal });
  document.addEventListener('dragleave', (event) => event.relatedTarget ?? onHover(false), { signal });
  document.addEventListener('drop', drop, { signal });
  document.addEventListener('paste', paste, { signal });
  return (): void => watching.abort();
}
