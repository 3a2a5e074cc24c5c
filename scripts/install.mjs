// Installs the dependencies unless they are already there. Plain JavaScript, since it runs before anything else can.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 20)) {
  console.error(`This project needs Node 20.20 or later, and this is Node ${process.versions.node}.`);
  process.exit(1);
}

const packagesIn = (lockfile) => (existsSync(lockfile) ? JSON.parse(readFileSync(lockfile)).packages : {});

function lacksPackages() {
  // npm writes this record last, so an interrupted install leaves none.
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).some(
    ([path, { version, optional, devOptional }]) =>
      path.includes('node_modules/') && !optional && !devOptional && installed[path]?.version !== version,
  );
}

// SQLite's addon is built for one major version of Node.
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")']).status === 0;

function npm(announcement, ...args) {
  console.error(announcement);
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], { stdio: [0, 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

if (lacksPackages()) {
  npm(
    'Installing dependencies and building. The first time takes a few minutes.',
    ...['ci', '--include=dev', '--no-audit', '--no-fund'],
  );
} else if (!sqliteLoads()) {
  npm(`Rebuilding SQLite for Node ${process.versions.node}.`, 'rebuild', 'better-sqlite3');
}
