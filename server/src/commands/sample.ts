import type { Services } from '../services';

/** Fills the stand-in, and gives the lines that tell how to sign in. */
export async function addSampleFleet(services: Services): Promise<string[]> {
  const { seedSampleFleet } = await import('../sample/fleet');
  const signIns = await seedSampleFleet(services);
  return [
    'Sign in from any device as:',
    ...signIns.map(({ role, email, password }) => `  ${role.padEnd(8)} ${email}  password: ${password}`),
  ];
}
