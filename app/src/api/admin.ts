import type { LogQuery } from '@fleet/core/contract/deliveries';
import { deviceRoutes, LONGEST_WAIT_SECONDS } from '@fleet/core/contract/devices';
import { MAX_PAGE_SIZE } from '@fleet/core/contract/fields';
import { loginLogRoute } from '@fleet/core/contract/logins';
import { roleRoutes } from '@fleet/core/contract/roles';
import type { InputOf, QueryOf } from '@fleet/core/contract/route';
import { userRoutes } from '@fleet/core/contract/users';
import { callApi } from './client';

export const userCalls = {
  list: (cursor: string | undefined, signal: AbortSignal) =>
    callApi(userRoutes.list, { query: { cursor }, signal }),
  invite: (body: InputOf<typeof userRoutes.invite>) => callApi(userRoutes.invite, { body }),
  update: ({ id, ...body }: { id: string } & InputOf<typeof userRoutes.update>) =>
    callApi(userRoutes.update, { params: { id }, body }),
};

export const roleCalls = {
  list: (cursor: string | undefined, signal: AbortSignal) =>
    callApi(roleRoutes.list, { query: { cursor, limit: MAX_PAGE_SIZE }, signal }),
  create: (body: InputOf<typeof roleRoutes.create>) => callApi(roleRoutes.create, { body }),
  update: ({ id, ...body }: { id: string } & InputOf<typeof roleRoutes.update>) =>
    callApi(roleRoutes.update, { params: { id }, body }),
  remove: (id: string) => callApi(roleRoutes.remove, { params: { id } }),
};

export type DeviceAnswer = 'approve' | 'reject' | 'forget';

export const deviceCalls = {
  list: (query: Partial<QueryOf<typeof deviceRoutes.list>>, signal: AbortSignal) =>
    callApi(deviceRoutes.list, { query, signal }),
  answer: ({ id, answer }: { id: string; answer: DeviceAnswer }) =>
    callApi(deviceRoutes[answer], { params: { id } }),
  awaitNotices: (after: string | undefined, signal: AbortSignal) =>
    callApi(deviceRoutes.notices, { query: { after, wait: LONGEST_WAIT_SECONDS }, signal }),
};

export const readLoginLog = (query: Partial<LogQuery>, signal: AbortSignal) =>
  callApi(loginLogRoute, { query, signal });
