import { type DocumentFile, fileRoutes } from '@fleet/core/contract/files';
import { downloadName } from '@fleet/core/uploads';
import { useMutation, useQuery } from '@tanstack/react-query';
import { addressOfLink, fetchFileView, findDates, removeFile, renameFile } from '../api/files';
import { saveFile } from '../services/save-file';
import { reportFailure, useWrite } from './requests';

async function fetchWithAddresses(id: string, signal: AbortSignal) {
  const { thumbnailLink, parts, ...view } = await fetchFileView(id, signal);
  return {
    ...view,
    thumbnailUrl: thumbnailLink && addressOfLink(thumbnailLink),
    parts: parts.map(({ link, ...part }) => ({ ...part, url: addressOfLink(link) })),
  };
}

export type ViewedFile = Awaited<ReturnType<typeof fetchWithAddresses>>;

/** Follows a preview until it is settled: closely at first, since most take under a second. */
export const useFileView = (id: string) =>
  useQuery({
    queryKey: ['files', id],
    queryFn: ({ signal }) => fetchWithAddresses(id, signal),
    // Well inside a link's life. New links reload the preview, and lose the reader's place.
    staleTime: 10 * 60_000,
    refetchInterval: ({ state }) =>
      state.data?.state === 'pending' && !state.error && Math.min(250 * state.dataUpdateCount, 3000),
  });

export const useRenameFile = (id: string) => useWrite((fileName: string) => renameFile(id, fileName));

export const useRemoveFile = () => useWrite(removeFile);

export const useFindDates = () => useMutation({ mutationFn: findDates });

export const useSaveOriginal = () =>
  useMutation({
    mutationFn: (file: DocumentFile) =>
      saveFile({
        route: fileRoutes.content,
        params: { id: file.id },
        fileName: downloadName(file),
        mimeType: file.mimeType,
      }),
    onError: reportFailure,
  });
