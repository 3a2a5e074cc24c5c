// Runs the rule, server, component and browser tests.
import { existsSync } from 'node:fs';
import { findBrowser } from './lib/browser';
import { runSteps, type Step } from './lib/steps';

const asRoot = process.getuid?.() === 0 ? '' : 'sudo ';
const installBrowser: Step = {
  name: 'Installing Chromium',
  // Ubuntu has the first file too, but no such package.
  command:
    existsSync('/etc/debian_version') && !existsSync('/etc/lsb-release')
      ? `${asRoot}apt-get update -qq && ${asRoot}apt-get install -y -qq --no-install-recommends chromium`
      : 'playwright install chromium',
};

const passed = await runSteps([
  ...(findBrowser() ? [] : [installBrowser]),
  { name: 'Rule and server tests', command: 'vitest run' },
  { name: 'Component tests', command: 'npm test -w app' },
  { name: 'Browser tests', command: 'playwright test' },
]);
process.exitCode = passed ? 0 : 1;
