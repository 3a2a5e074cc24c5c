import { getRandomBytes } from 'expo-crypto';

/** An `Idempotency-Key`. Not a UUID, which a browser makes only on HTTPS or localhost. */
export const newRequestKey = (): string => getRandomBytes(16).join('-');
