import { isTimeZone } from '@fleet/core/calendar';
import type { DeviceClaim } from '@fleet/core/contract/sessions';
import { getRandomBytesAsync } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { getCalendars } from 'expo-localization';
import { i18next } from '../i18n';
import { vault } from './vault';

const VAULT_KEY = 'fleet.fingerprint';
const FINGERPRINT_BYTES = 32;

async function fingerprint(): Promise<string> {
  const kept = await vault.read(VAULT_KEY);
  if (kept) return kept;
  const bytes = await getRandomBytesAsync(FINGERPRINT_BYTES);
  const made = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await vault.write(VAULT_KEY, made);
  return made;
}

/** How this device names itself to the server. Its fingerprint outlives any session. */
export async function describeDevice(): Promise<DeviceClaim> {
  const model = modelName ?? i18next.t('accounts:signIn.browser');
  return { fingerprint: await fingerprint(), label: osName ? `${model} (${osName})` : model };
}

export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone;
  return zone && isTimeZone(zone) ? zone : 'UTC';
}
