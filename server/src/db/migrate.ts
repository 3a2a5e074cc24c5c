import { type Migration, Migrator } from 'kysely';
import { firstRelease } from './migrations/first-release';
import type { Db } from './schema';

const MIGRATIONS: Record<string, Migration> = { '001-first-release': firstRelease };

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
