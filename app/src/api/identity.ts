import { sessionRoutes } from '@fleet/core/contract/sessions';
import { updateSession } from '../store/session';
import { callApi } from './client';

/** Takes in the user's permissions, and the organisation's settings and clock, as they are now. */
export async function refreshIdentity(): Promise<number> {
  await updateSession(await callApi(sessionRoutes.identity));
  return Date.now();
}
