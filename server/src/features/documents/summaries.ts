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

// Field by field: spreading rows into one another took a fifth of a list's time.
export function toSummary(row: SummaryRow, window: StatusWindow, earlierPeriods?: Period[]): DocumentSummary {
  const links = fromJson(row.linkSummary);
  const current = row.isCurrent === 1;
  return {
    id: row.id,
    orgId: row.orgId,
    title: row.title,
    categoryId: row.categoryId,
    typeId: row.typeId,
    typeName: row.typeName,
    number: row.number,
    notes: row.notes,
    issueDate: row.issueDate,
    expiryDate: row.expiryDate,
    replacesId: row.replacesId,
    replacedById: row.replacedById,
    createdBy: row.createdBy,
    updatedAt: row.updatedAt,
    vehicleId: links.vehicleId,
    driverId: links.driverId,
    extraVehicleIds: links.extraVehicleIds,
    extraDriverIds: links.extraDriverIds,
    vehiclePlate: links.vehiclePlate,
    driverName: links.driverName,
    current,
    status: statusOf(row.expiryDate, window),
    daysLeft: daysLeftUntil(row.expiryDate, window),
    awaitingStart: current && isAwaitingStart(row, earlierPeriods ?? [], window.today),
    earlierPeriods,
  };
}
