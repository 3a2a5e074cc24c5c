import { documentRoutes } from '@fleet/core/contract/documents';
import { sessionRoutes } from '@fleet/core/contract/sessions';
import { randomUUID } from 'node:crypto';
import { SAMPLE_PASSWORD, SAMPLE_USERS } from '../../server/src/sample/fleet-plan';
import { apiClient } from './api-client';

/** Signs in to a stand-in that has the sample fleet, and gives the addresses of screens about its records. */
export async function sampleTour(url: string, role: (typeof SAMPLE_USERS)[number]['role']) {
  const email = SAMPLE_USERS.find((user) => user.role === role)?.email ?? '';
  const device = { fingerprint: randomUUID(), label: 'Phone' };
  const session = await apiClient(url).call(sessionRoutes.signIn, {
    body: { email, password: SAMPLE_PASSWORD, device },
  });
  if (!('token' in session)) throw new Error('The sample sign-in is waiting for approval');

  const api = apiClient(url, session.token);
  const lastExpiringSoon = async (q: string) => {
    const { items } = await api.call(documentRoutes.list, { query: { q, status: 'expiringSoon' } });
    return api.call(documentRoutes.read, { params: { id: items.at(-1)?.id ?? '' } });
  };
  const [{ id, vehicleId, files }, { driverId }] = [
    await lastExpiringSoon('annual test'),
    await lastExpiringSoon('medical'),
  ];
  const screens = {
    dashboard: '/',
    documents: '/documents',
    document: `/documents/${id}`,
    edit: `/documents/edit/${id}`,
    renew: `/documents/renew/${id}`,
    share: `/documents/${id}/share`,
    reminder: `/reminders/edit?documentId=${id}`,
    file: `/files/${files[0]?.id}`,
    fleet: '/fleet',
    vehicle: `/fleet/vehicle/${vehicleId}`,
    driver: `/fleet/driver/${driverId}`,
  };
  return { session, screens };
}
