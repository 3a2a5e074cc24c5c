import type { Named } from '@fleet/core/contract/replies';
import { refreshAfterWrite } from '../api/query-cache';
import { removeShared, type SharedKind } from '../api/removal';
import { useWrite } from './requests';

export type SharedRecord = Named & { kind: SharedKind };

export const useRemoveShared = ({ kind, id }: SharedRecord) =>
  useWrite((toId: string | undefined) =>
    removeShared(kind, id, toId).catch((error: unknown) => {
      // The documents may have moved before the deletion failed.
      if (toId) refreshAfterWrite();
      throw error;
    }),
  );
