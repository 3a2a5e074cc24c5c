import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** With no hash to check against it does the same work, so that timing tells nothing of who has an account. */
export async function passwordMatches(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(password);
  return false;
}
