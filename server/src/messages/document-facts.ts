import { spellDate } from '@fleet/core/calendar';
import { fromJson } from '../db/columns';
import type { DocumentRow } from '../db/tables/fleet';
import type { Wording } from './layout';

export type DescribedDocument = Pick<DocumentRow, 'title' | 'number' | 'expiryDate' | 'linkSummary'>;

function andOthers(first: string | null, linked: number): string | null {
  return first && linked > 1 ? `${first} and ${linked - 1} more` : first;
}

/** The document's vehicles and drivers, each as a message names them. */
export function holdersNamed({ linkSummary }: Pick<DescribedDocument, 'linkSummary'>) {
  const links = fromJson(linkSummary);
  return {
    vehicles: andOthers(links.vehiclePlate, links.extraVehicleIds.length + (links.vehicleId ? 1 : 0)),
    drivers: andOthers(links.driverName, links.extraDriverIds.length + (links.driverId ? 1 : 0)),
  };
}

/** What every message says about a document. */
export function documentFacts(document: DescribedDocument): NonNullable<Wording['facts']> {
  const { vehicles, drivers } = holdersNamed(document);
  const facts = {
    Document: document.title,
    Number: document.number,
    Vehicle: vehicles,
    Driver: drivers,
    'Expiry date': spellDate(document.expiryDate),
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? [[label, value]] : []));
}
