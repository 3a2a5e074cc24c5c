import type { DocumentSummary } from '@fleet/core/contract/documents';

function firstAndMore(first: string | null, mainId: string | null, extraIds: string[]): string | null {
  const more = extraIds.length - (mainId ? 0 : 1);
  return more > 0 ? `${first} +${more}` : first;
}

/** "AB12 CDE +119 · Ann Miller" */
export const holdersLabel = (document: DocumentSummary): string =>
  [
    firstAndMore(document.vehiclePlate, document.vehicleId, document.extraVehicleIds),
    firstAndMore(document.driverName, document.driverId, document.extraDriverIds),
  ]
    .filter(Boolean)
    .join(' · ');
