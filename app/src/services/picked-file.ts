/** A file on this device. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  uri: string;
  /** A browser hands over the bytes themselves. */
  blob?: Blob;
}

export type FileSource = 'camera' | 'library' | 'files';

/** No files means that the user backed out. */
export type Picking = PickedFile[] | 'permission_refused';
