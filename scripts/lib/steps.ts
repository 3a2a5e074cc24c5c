import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { projectRoot } from './project';
import { secondsSince } from './run';

export interface Step {
  name: string;
  /** A shell command, run in the project's folder. */
  command: string;
  env?: NodeJS.ProcessEnv;
}

/** Runs every step, also after one has failed, and tells whether all passed. */
export async function runSteps(steps: Step[]): Promise<boolean> {
  const results: string[] = [];
  let allPassed = true;
  for (const { name, command, env } of steps) {
    console.log(`\n== ${name}`);
    const start = performance.now();
    const child = spawn(command, {
      shell: true,
      cwd: projectRoot,
      env: { ...process.env, ...env },
      stdio: 'inherit',
    });
    const [status] = (await once(child, 'close')) as [number | null];
    allPassed &&= status === 0;
    results.push(`${status === 0 ? 'passed' : 'FAILED'}  ${name}, ${secondsSince(start)}`);
  }
  console.log(['', ...results].join('\n'));
  return allPassed;
}
