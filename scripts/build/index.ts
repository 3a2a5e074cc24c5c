// Builds whatever is missing or stale into dist/. `npm run build -- server` builds that part alone.
import { makeIfStale } from './part';
import { serverPart } from './server';
import { webPart } from './web';

const wanted = process.argv.slice(2);
for (const part of [serverPart, webPart]) {
  if (wanted.length === 0 || wanted.includes(part.name)) await makeIfStale(part);
}
