import { expect, test } from 'vitest';
import { newDevice, serverForFile } from '../../test/harness';
import { seedSampleFleet } from './fleet';

const server = serverForFile();

test('the sample fleet shows every status, and each of its sign-ins works from a new device', async () => {
  const accounts = await seedSampleFleet(server.services);
  expect(accounts.map(({ role }) => role)).toEqual(['Admin', 'Manager', 'Viewer']);

  for (const { email, password } of accounts) {
    const device = newDevice();
    const user = server.signedIn(
      await server.anonymous.create('/auth/login', { email, password, device }),
      device,
    );
    const { counts, missing, soonest } = (await user.get('/dashboard')).body;
    for (const count of [...Object.values(counts), missing.vehicles, missing.drivers])
      expect(count).toBeGreaterThan(0);
    expect((await user.get(`/documents/${soonest[0].id}`)).body.files).toHaveLength(1);
  }
});
