import { categoryRoutes, typeRoutes } from '@fleet/core/contract/catalogue';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import {
  createCategory,
  createType,
  findCategory,
  findType,
  listCategories,
  listTypes,
  renameCategory,
  updateType,
} from './entries';
import { deleteEntry, moveDocuments } from './removal';

export const catalogueFeature = ({ db }: Services): Feature => ({
  endpoints: [
    endpoint(categoryRoutes.list, ({ actor, query }) => listCategories(db, actor.orgId, query)),
    endpoint(categoryRoutes.create, ({ actor, body }) => createCategory(db, actor.orgId, body.name)),
    endpoint(categoryRoutes.read, ({ actor, params }) => findCategory(db, actor.orgId, params.id)),
    endpoint(categoryRoutes.update, ({ actor, params, body }) =>
      renameCategory(db, actor.orgId, params.id, body.name),
    ),
    endpoint(categoryRoutes.remove, ({ actor, params }) =>
      deleteEntry(db, actor.orgId, 'category', params.id),
    ),
    endpoint(categoryRoutes.moveDocuments, ({ actor, params, body }) =>
      moveDocuments(db, actor, 'category', params.id, body.toId),
    ),

    endpoint(typeRoutes.list, ({ actor, query }) => listTypes(db, actor.orgId, query)),
    endpoint(typeRoutes.create, ({ actor, body }) => createType(db, actor.orgId, body)),
    endpoint(typeRoutes.read, ({ actor, params }) => findType(db, actor.orgId, params.id)),
    endpoint(typeRoutes.update, ({ actor, params, body }) => updateType(db, actor.orgId, params.id, body)),
    endpoint(typeRoutes.remove, ({ actor, params }) => deleteEntry(db, actor.orgId, 'type', params.id)),
    endpoint(typeRoutes.moveDocuments, ({ actor, params, body }) =>
      moveDocuments(db, actor, 'type', params.id, body.toId),
    ),
  ],
});
