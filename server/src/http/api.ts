import swagger from '@fastify/swagger';
import { refusalReply } from '@fleet/core/contract/replies';
import type { Route } from '@fleet/core/contract/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import packageJson from '../../../package.json';
import { notFound } from '../refusal';
import type { Services } from '../services';
import type { Endpoint } from './endpoint';
import { guard } from './guard';

const pathPart = z.string().regex(/^[\w.~-]+$/);

function describeAccess({ access }: Route): string {
  if (access === 'public') return 'Public.';
  return access === 'user' ? 'For any signed-in user.' : `Needs ${access.join(' and ')}.`;
}

function schemaOf(route: Route): FastifySchema {
  const params = route.path.match(/(?<=:)\w+/g);
  const bare = route.produces ? { 200: z.unknown().describe(route.produces) } : { 204: z.undefined() };
  return {
    summary: route.summary,
    description: describeAccess(route),
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params: z.object(Object.fromEntries(params.map((name) => [name, pathPart]))) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.replies ?? bare), '4xx': refusalReply },
  };
}

/** Serves every endpoint with the guard, validation and OpenAPI entry that its route declares. */
export async function serveApi(
  api: FastifyInstance,
  services: Services,
  endpoints: Endpoint[],
): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that a reply's schema does not name.
  api.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (content) =>
        JSON.stringify(schema.parse(content)),
  );
  api.decorateRequest('actor', undefined);
  api.setNotFoundHandler(() => Promise.reject(notFound('route')));

  // Many clients label a request as JSON even when it has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
  // Left unread here: the handler of a multipart route streams it.
  api.addContentTypeParser('multipart/form-data', (_request, _payload, done) => done(null));

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fleet Document Management', version: packageJson.version },
      servers: [{ url: `${services.config.publicUrl}/api` }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    stripBasePath: false,
    transform: (entry) => ({ ...jsonSchemaTransform(entry), url: entry.url.slice(api.prefix.length) }),
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());

  for (const { route, answer } of endpoints) {
    const hasContent = Boolean(route.replies ?? route.produces);
    const status = route.replies ? Number(Object.keys(route.replies)[0]) : hasContent ? 200 : 204;
    api.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      onRequest: guard(services, route),
      async handler(request, reply) {
        void reply.code(status).header('cache-control', 'no-store');
        const content = await answer(request, reply);
        return reply.send(hasContent ? content : undefined);
      },
    });
  }
}
