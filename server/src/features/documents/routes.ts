import { documentRoutes } from '@fleet/core/contract/documents';
import { endpoint, type Feature } from '../../http/endpoint';
import type { Services } from '../../services';
import { createDocument, renewDocument } from './create';
import { deleteDocument } from './delete';
import { readDocument } from './detail';
import { countFacets } from './facets';
import { listDocuments } from './list';
import { updateDocument } from './update';

export function documentFeature(services: Services): Feature {
  const { db } = services;
  return {
    endpoints: [
      endpoint(documentRoutes.list, ({ actor, query }) => listDocuments(db, actor, query)),
      endpoint(documentRoutes.facets, ({ actor, query }) => countFacets(db, actor, query)),
      endpoint(documentRoutes.create, ({ actor, body }) => createDocument(db, actor, body)),
      endpoint(documentRoutes.read, ({ actor, params }) => readDocument(db, actor, params.id)),
      endpoint(documentRoutes.update, ({ actor, params, body }) =>
        updateDocument(db, actor, params.id, body),
      ),
      endpoint(documentRoutes.remove, ({ actor, params }) => deleteDocument(services, actor, params.id)),
      endpoint(documentRoutes.renew, ({ actor, params, body }) => renewDocument(db, actor, params.id, body)),
    ],
  };
}
