import { categoryRoutes, type DocType, typeRoutes } from '@fleet/core/contract/catalogue';
import { MAX_PAGE_SIZE } from '@fleet/core/contract/fields';
import { callApi } from './client';

export const listCategories = (cursor: string | undefined, signal: AbortSignal) =>
  callApi(categoryRoutes.list, { query: { cursor, limit: MAX_PAGE_SIZE }, signal });

export const listTypes = (cursor: string | undefined, signal: AbortSignal) =>
  callApi(typeRoutes.list, { query: { cursor, limit: MAX_PAGE_SIZE }, signal });

export const saveCategory = ({ id, ...body }: { id?: string; name: string }) =>
  id ? callApi(categoryRoutes.update, { params: { id }, body }) : callApi(categoryRoutes.create, { body });

export const saveType = ({ id, categoryId, ...body }: Omit<DocType, 'id'> & { id?: string }) =>
  id
    ? callApi(typeRoutes.update, { params: { id }, body })
    : callApi(typeRoutes.create, { body: { ...body, categoryId } });
