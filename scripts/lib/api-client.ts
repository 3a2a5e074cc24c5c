import type { InputOf, ParamsOf, QueryOf, ReplyOf, Route } from '@fleet/core/contract/route';
import { type Session, sessionRoutes } from '@fleet/core/contract/sessions';
import { randomUUID } from 'node:crypto';
import type { RunningServer } from './launch';

export interface ApiRequest<R extends Route> {
  params?: ParamsOf<R>;
  query?: Partial<QueryOf<R>>;
  body?: InputOf<R>;
  /** For a multipart route. */
  file?: { name: string; bytes: Uint8Array };
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** A reply outside 2xx. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export interface ApiClient {
  /** Gives the reply as it is, whatever its status. */
  send<R extends Route>(route: R, request?: ApiRequest<R>): Promise<Response>;
  /** Gives the JSON of a successful reply, and throws `ApiError` for any other. */
  call<R extends Route>(route: R, request?: ApiRequest<R>): Promise<ReplyOf<R>>;
}

function formOf({ name, bytes }: NonNullable<ApiRequest<Route>['file']>): FormData {
  const form = new FormData();
  form.set('fileName', name);
  form.set('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
}

/** Calls the routes that `core` declares, on the server at `url`. */
export function apiClient(url: string, token?: string): ApiClient {
  const send: ApiClient['send'] = (route, { params, query, body, file, headers, signal } = {}) => {
    const values: Record<string, string> = params ?? {};
    const address = new URL(
      `${url}/api${route.path.replace(/:(\w+)/g, (_, name: string) => values[name] ?? '')}`,
    );
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value != null) address.searchParams.set(name, String(value));
    }
    return fetch(address, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: file ? formOf(file) : JSON.stringify(body),
      signal,
    });
  };

  async function call<R extends Route>(route: R, request?: ApiRequest<R>): Promise<ReplyOf<R>> {
    const reply = await send(route, request);
    const text = await reply.text();
    if (!reply.ok) throw new ApiError(reply.status, `${route.method} ${route.path}: ${reply.status} ${text}`);
    return (text ? JSON.parse(text) : undefined) as ReplyOf<R>;
  }

  return { send, call };
}

export interface SignedInAdmin {
  api: ApiClient;
  session: Session;
  /** The body with which to sign in again. */
  credentials: InputOf<typeof sessionRoutes.signIn>;
}

/** Creates an organisation, through the server's set-up link if it printed one. */
export async function signUp(
  { url, setupLink }: Pick<RunningServer, 'url' | 'setupLink'>,
  { name = 'Northway Haulage', timeZone = 'Europe/London' } = {},
): Promise<SignedInAdmin> {
  const admin = {
    name: 'Ada Admin',
    email: `${randomUUID()}@example.com`,
    password: 'correct horse battery',
  };
  const device = { fingerprint: randomUUID(), label: 'Script' };
  const setupToken = setupLink && new URL(setupLink).searchParams.get('token');
  const session = await apiClient(url).call(sessionRoutes.createOrganisation, {
    body: { name, timeZone, admin, device, setupToken },
  });
  const credentials = { email: admin.email, password: admin.password, device };
  return { api: apiClient(url, session.token), session, credentials };
}
