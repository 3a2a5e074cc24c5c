import AxeBuilder from '@axe-core/playwright';
import { sampleTour } from '../scripts/lib/sample-tour';
import { expect, shoot, test } from './support/fixtures';

const SIGNED_OUT = ['/sign-in', '/set-up', '/forgot-password', '/invitation?token=spent'];
const ADMIN = [
  '',
  '/users',
  '/users/invite',
  '/roles',
  '/catalogue',
  '/organisation',
  '/theme',
  '/devices',
  '/logins',
  '/email-log',
];
const OTHERS = [
  '/reminders',
  '/documents/edit',
  '/fleet/vehicle/form',
  '/fleet/driver/form',
  '/settings',
  '/settings/password',
];

/** Opens each address, and gives what axe finds serious, what the page throws, and sideways overflow. */
async function faultsOf(page, origin, paths, appearance) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(`${page.url()} threw ${error.message}`));
  for (const path of paths) {
    await page.goto(origin + path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await shoot(page, `${appearance}${path.replace(/[\da-f-]{36}/, 'id').replace(/\W/g, '-')}`);
    if (await page.evaluate('document.documentElement.scrollWidth > innerWidth'))
      faults.push(`${path} overflows`);
    // The legacy mode spares axe a second page for each scan.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (['serious', 'critical'].includes(impact))
        faults.push(`${path}: ${id} at ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`);
    }
  }
  return faults;
}

for (const appearance of ['dark', 'light']) {
  test.describe(`in ${appearance}`, () => {
    test.use({ appearance, standInFlags: '--sample', viewport: { width: 360, height: 740 } });

    test('no screen has a serious fault of access, an error or an overflow', async ({
      server,
      otherDevice,
    }) => {
      test.setTimeout(240_000);
      const { session, screens } = await sampleTour(server.url, 'Admin');
      const admin = await otherDevice({ session, credentials: { device: { fingerprint: 'sample' } } });
      const paths = [...Object.values(screens), ...OTHERS, ...ADMIN.map((path) => `/admin${path}`)];
      expect([
        ...(await faultsOf(admin, server.url, paths, appearance)),
        ...(await faultsOf(await otherDevice(), server.url, SIGNED_OUT, appearance)),
      ]).toEqual([]);
    });
  });
}
