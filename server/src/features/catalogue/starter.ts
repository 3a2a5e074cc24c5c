import { searchableText } from '@fleet/core/search';
import { newId } from '../../db/columns';
import type { Trx } from '../../db/schema';

const STARTER_CATALOGUE = {
  Insurance: ['Motor insurance', 'Cargo insurance'],
  Vehicle: ['Registration', 'Roadworthiness test', 'Road tax'],
  Driver: ['Driving licence', 'Medical certificate', 'Training certificate'],
  Permits: ['Operator licence', 'Transport permit'],
};

export async function addStarterCatalogue(trx: Trx, orgId: string): Promise<void> {
  const named = (name: string) => ({ id: newId(), orgId, name, nameKey: searchableText(name) });
  for (const [name, typeNames] of Object.entries(STARTER_CATALOGUE)) {
    const category = named(name);
    await trx.insertInto('categories').values(category).execute();
    const types = typeNames.map((typeName) => ({ ...named(typeName), categoryId: category.id }));
    await trx.insertInto('types').values(types).execute();
  }
}
