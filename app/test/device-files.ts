/** Stands in for expo-file-system. `sizes` holds the true size of each file on the device. */
export const sizes = new Map<string, number>();

const joined = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = { cache: 'file:///cache' };

export class File {
  static downloadFileAsync = jest.fn(async (_url, target) => target);
  uri;
  size;
  constructor(...parts) {
    this.uri = joined(parts);
    this.size = sizes.get(this.uri) ?? 0;
  }
}

export class Directory extends File {
  static deleted = jest.fn();
  exists = true;
  create() {}
  delete = () => Directory.deleted(this.uri);
}
