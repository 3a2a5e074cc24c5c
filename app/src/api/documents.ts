import { type DocumentFilters, documentRoutes } from '@fleet/core/contract/documents';
import type { InputOf } from '@fleet/core/contract/route';
import { callApi } from './client';

type Filters = Partial<DocumentFilters>;

export const documentCalls = {
  list: (filters: Filters, cursor: string | undefined, signal: AbortSignal) =>
    callApi(documentRoutes.list, { query: { ...filters, cursor }, signal }),
  facets: (query: Filters, signal: AbortSignal) => callApi(documentRoutes.facets, { query, signal }),
  read: (id: string) => callApi(documentRoutes.read, { params: { id } }),
  add: (body: InputOf<typeof documentRoutes.create>, idempotencyKey: string) =>
    callApi(documentRoutes.create, { body, idempotencyKey }),
  change: (id: string, body: InputOf<typeof documentRoutes.update>) =>
    callApi(documentRoutes.update, { params: { id }, body }),
  renew: (id: string, body: InputOf<typeof documentRoutes.renew>, idempotencyKey: string) =>
    callApi(documentRoutes.renew, { params: { id }, body, idempotencyKey }),
  remove: (id: string) => callApi(documentRoutes.remove, { params: { id } }),
};
