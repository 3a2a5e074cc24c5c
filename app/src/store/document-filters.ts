import type { DocumentFilters } from '@fleet/core/contract/documents';
import { create } from 'zustand';
import { onSessionEnd } from './session';

export type ListFilters = Partial<DocumentFilters>;

export const useDocumentFilters = create<{ filters: ListFilters }>(() => ({ filters: {} }));

export const replaceFilters = (filters: ListFilters): void => useDocumentFilters.setState({ filters });

export const changeFilters = (change: ListFilters): void =>
  useDocumentFilters.setState(({ filters }) => ({ filters: { ...filters, ...change } }));

onSessionEnd(() => replaceFilters({}));

export const isFiltered = (filters: ListFilters): boolean => Object.values(filters).some(Boolean);
