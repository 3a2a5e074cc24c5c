import { listCategories, listTypes, saveCategory, saveType } from '../api/catalogue';
import { usePagedQuery, useWrite } from './requests';

export const useCategories = () => usePagedQuery(['catalogue', 'categories'], listCategories, { all: true });

export const useTypes = () => usePagedQuery(['catalogue', 'types'], listTypes, { all: true });

export const useSaveCategory = () => useWrite(saveCategory);

export const useSaveType = () => useWrite(saveType);
