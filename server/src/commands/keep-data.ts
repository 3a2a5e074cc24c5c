import { resolve } from 'node:path';
import { backUp, type Copied } from '../backup/back-up';
import { type DamagedOriginal, describeDamage } from '../backup/originals';
import { printedProgress } from '../backup/progress';
import { restore } from '../backup/restore';
import { verify } from '../backup/verify';
import type { Services } from '../services';

const progress = () => printedProgress(console.error);

const amountOf = ({ tables, files }: Copied) =>
  `${tables.reduce((sum, table) => sum + table.rows, 0)} records and ${files} files`;

function reportDamage(damaged: DamagedOriginal[]): void {
  if (damaged.length === 0) return;
  console.log([`Missing or altered files: ${damaged.length}`, ...damaged.map(describeDamage)].join('\n'));
  process.exitCode = 1;
}

export async function backupCommand(services: Services, folder: string): Promise<void> {
  const copied = await backUp(services, resolve(folder), progress());
  console.log(`Backed up ${amountOf(copied)} to ${resolve(folder)}`);
  reportDamage(copied.damaged);
}

export async function restoreCommand(services: Services, folder: string): Promise<void> {
  const copied = await restore(services, resolve(folder), progress());
  console.log(`Restored ${amountOf(copied)}. Everyone must sign in again`);
  reportDamage(copied.damaged);
}

export async function verifyCommand(services: Services): Promise<void> {
  const { files, damaged } = await verify(services, progress());
  console.log(`Checked ${files} files: ${files - damaged.length} intact`);
  reportDamage(damaged);
}
