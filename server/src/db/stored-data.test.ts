import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { clientOf } from '../../test/harness';
import { embeddedSettings, serverOn } from '../../test/storage';
import { verify } from '../backup/verify';
import { settableClock } from '../clock';

const releases = join(import.meta.dirname, '../../test/stored-data');

test.each(await readdir(releases))('the data folder of version %s opens whole', async (version) => {
  const settings = await embeddedSettings();
  const stored = (name) => join(releases, version, name);
  await cp(stored('files'), join(settings.FLEET_DATA_DIR, 'files'), { recursive: true });
  await writeFile(
    join(settings.FLEET_DATA_DIR, 'fleet.sqlite'),
    gunzipSync(await readFile(stored('fleet.sqlite.gz'))),
  );
  const { now, credentials, replies } = JSON.parse(await readFile(stored('expected.json'), 'utf8'));
  const clock = settableClock();
  clock.hold(new Date(now));

  const { app, services } = await serverOn(settings, { clock });
  const admin = clientOf(app, (await clientOf(app).create('/auth/login', credentials)).token);
  for (const [path, reply] of Object.entries(replies))
    expect((await admin.get(path)).body, path).toMatchObject(reply);
  expect(await verify(services, () => undefined)).toEqual({ files: 1, damaged: [] });
});
