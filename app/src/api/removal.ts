import { categoryRoutes, typeRoutes } from '@fleet/core/contract/catalogue';
import { holderRoutes } from '@fleet/core/contract/holders';
import { callApi } from './client';

const ROUTES = { ...holderRoutes, category: categoryRoutes, type: typeRoutes };

/** What documents link to, and so can block the deletion of. */
export type SharedKind = keyof typeof ROUTES;

/** With `toId`, its documents move there first. */
export async function removeShared(kind: SharedKind, id: string, toId?: string): Promise<void> {
  if (toId) await callApi(ROUTES[kind].moveDocuments, { params: { id }, body: { toId } });
  await callApi(ROUTES[kind].remove, { params: { id } });
}
