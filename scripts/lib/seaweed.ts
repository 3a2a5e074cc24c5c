import { AwsClient } from 'aws4fetch';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startDaemon } from './daemon';
import { freePort } from './free-port';
import { scratchFolder } from './scratch';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `${part}.port`,
  `${part}.port.grpc`,
]);

export interface BucketSettings {
  FLEET_S3_URL: string;
  FLEET_S3_KEY: string;
  FLEET_S3_SECRET: string;
}

/** Makes a new bucket on the S3 server at `http://key:secret@host:port`, and proves that it takes an object. */
export async function createBucket(serverUrl: string): Promise<BucketSettings> {
  const { origin, username: accessKeyId, password: secretAccessKey } = new URL(serverUrl);
  const client = new AwsClient({
    service: 's3',
    region: 'us-east-1',
    accessKeyId,
    secretAccessKey,
    retries: 0,
  });
  const url = `${origin}/test-${randomUUID()}`;
  const steps = [
    ['PUT', url],
    ['PUT', `${url}/probe`, 'x'.repeat(1000)],
    ['DELETE', `${url}/probe`],
  ];
  for (const [method, address = '', body] of steps) {
    const reply = await client.fetch(address, { method, body });
    if (!reply.ok) throw new Error(`${method} ${address} answered ${reply.status}: ${await reply.text()}`);
  }
  return { FLEET_S3_URL: url, FLEET_S3_KEY: accessKeyId, FLEET_S3_SECRET: secretAccessKey };
}

/** SeaweedFS's S3 server on loopback, which goes when this process ends. `weed` must be on the PATH. */
export async function startSeaweed(): Promise<{ url: string; stop(): Promise<void> }> {
  const cwd = scratchFolder('seaweed');
  const [accessKey, secretKey] = ['fleet', randomUUID()];
  const identities = [{ name: 'fleet', credentials: [{ accessKey, secretKey }], actions: ['Admin'] }];
  writeFileSync(join(cwd, 's3.json'), JSON.stringify({ identities }));
  // Each bucket has volumes of its own, seven at a time unless told otherwise.
  writeFileSync(join(cwd, 'master.toml'), '[master.volume_growth]\ncopy_1 = 1\n');

  const ports: Record<string, number> = {};
  for (const flag of PORT_FLAGS) ports[flag] = await freePort();
  const flags = {
    ...ports,
    dir: cwd,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 200,
    'volume.minFreeSpace': '100MiB',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    's3.localSocket': join(cwd, 's3.sock'),
    'filer.localSocket': join(cwd, 'filer.sock'),
  };
  const url = `http://${accessKey}:${secretKey}@127.0.0.1:${ports['s3.port']}`;
  const command = [
    'weed',
    `-logdir=${cwd}`,
    'server',
    ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`),
  ];
  return { url, stop: await startDaemon(command, { cwd, stopSignal: 'SIGKILL' }, () => createBucket(url)) };
}
