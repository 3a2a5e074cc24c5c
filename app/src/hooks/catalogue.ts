import { listCategories, listTypes, saveCategory, saveType } from '../api/catalogue';
import { usePagedQuery, useWrite } from './requests';

export const useCategories = () => usePagedQuery(['catalogue', 'categories'], listCategories, { all: true });

export const useTypes = () => usePagedQuery(['catalogue', 'types'], listTypes, { all: true });

/** Categories and types as one request, for screens that need both. */
export function useCatalogue() {
  const [categories, types] = [useCategories(), useTypes()];
  return {
    data: categories.data && types.data && { categories: categories.data, types: types.data },
    error: categories.error ?? types.error,
    refetch: () => Promise.all([categories.refetch(), types.refetch()]),
  };
}

export const useSaveCategory = () => useWrite(saveCategory);

export const useSaveType = () => useWrite(saveType);
