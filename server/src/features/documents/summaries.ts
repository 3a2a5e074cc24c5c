import type { DocumentSummary } from '@fleet/core/contract/documents';
import { isAwaitingStart, type Period } from '@fleet/core/cover';
import { daysLeftUntil, statusOf, type StatusWindow } from '@fleet/core/status';
import { fromJson } from '../../db/columns';
import type { DocumentRow } from '../../db/tables/fleet';
import type { DocumentQuery } from './filter';

export type SummaryRow = Omit<DocumentRow, 'searchText' | 'fileWords'> & { typeName: string | null };

export const selectSummaries = (query: DocumentQuery) =>
  query
    .leftJoin('types', 'types.id', 'documents.typeId')
    .select([
      'documents.id',
      'documents.orgId',
      'documents.categoryId',
      'types.name as typeName',
      'sortKey',
      'title',
      'typeId',
      'number',
      'notes',
      'issueDate',
      'expiryDate',
      'isCurrent',
      'chainId',
      'replacesId',
      'replacedById',
      'linkSummary',
      'createdBy',
      'updatedAt',
    ]);

export function toSummary(row: SummaryRow, window: StatusWindow, earlierPeriods?: Period[]): DocumentSummary {
  const current = row.isCurrent === 1;
  return Object.assign(fromJson(row.linkSummary), row, {
    current,
    status: statusOf(row.expiryDate, window),
    daysLeft: daysLeftUntil(row.expiryDate, window),
    awaitingStart: current && isAwaitingStart(row, earlierPeriods ?? [], window.today),
    earlierPeriods,
  });
}
