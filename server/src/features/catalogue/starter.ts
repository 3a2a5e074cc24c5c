import { newId } from '../../db/columns';
import type { Trx } from '../../db/schema';
import { named } from './entries';

const STARTER_CATALOGUE = {
  Insurance: ['Motor insurance', 'Cargo insurance'],
  Vehicle: ['Registration', 'Roadworthiness test', 'Road tax'],
  Driver: ['Driving licence', 'Medical certificate', 'Training certificate'],
  Permits: ['Operator licence', 'Transport permit'],
};

export async function addStarterCatalogue(trx: Trx, orgId: string): Promise<void> {
  const entry = (name: string) => ({ id: newId(), orgId, ...named(name) });
  for (const [name, typeNames] of Object.entries(STARTER_CATALOGUE)) {
    const category = entry(name);
    await trx.insertInto('categories').values(category).execute();
    const types = typeNames.map((typeName) => ({ ...entry(typeName), categoryId: category.id }));
    await trx.insertInto('types').values(types).execute();
  }
}
