import type { FileStore } from '../../drivers/store/file-store';

export interface FileIdentity {
  id: string;
  orgId: string;
}

export const originalsFolder = (orgId: string) => `originals/${orgId}/`;
export const previewsFolder = (orgId: string) => `previews/${orgId}/`;

export const originalKey = ({ id, orgId }: FileIdentity) => originalsFolder(orgId) + id;

/** A preview's pages, sheets or article are its parts, counted from 1. Part 0 is its thumbnail. */
export const THUMBNAIL_PART = 0;
export const partKey = ({ id, orgId }: FileIdentity, part: number) => `${previewsFolder(orgId)}${id}.${part}`;

/** The file that an original or a part belongs to. */
export const fileIdIn = (key: string): string | undefined => /\/([\da-f-]{36})(\.\d+)?$/.exec(key)?.[1];

export async function removeParts(store: FileStore, file: FileIdentity, partCount: number): Promise<void> {
  for (let part = THUMBNAIL_PART; part <= partCount; part++) await store.remove(partKey(file, part));
}
