import { isCalendarDate, spellDate } from '@fleet/core/calendar';

export interface Certificate {
  title: string;
  issuer?: string;
  /** Values by label, up to twelve. A `YYYY-MM-DD` value is spelled out, or becomes a date cell. */
  fields: Record<string, string>;
  /** `#RRGGBB` */
  colour?: string;
  /** For a PDF. The pages after the first hold conditions. */
  pages?: number;
}

export const DEFAULT_ISSUER = 'Harbour & Vale Assurance';
export const DEFAULT_COLOUR = '#17406D';
export const STATEMENT =
  'This is to certify that the particulars below agree with the records of the issuer.';
export const SPECIMEN_NOTE = 'Specimen. This document has no legal effect.';

export const CONDITIONS = {
  'Keeping this document':
    'The holder keeps it at the operating centre and shows it to an authorised officer on request.',
  'Changes of particulars':
    'The holder tells the issuer of any change of name, address or use within fourteen days.',
  'Condition of vehicles':
    'Vehicles are kept roadworthy, and a walk-round check is recorded before each first journey.',
  Drivers: 'Every driver holds the right entitlement for the vehicle and keeps to the rules on hours.',
  'Loss or damage':
    'A lost or defaced copy is reported at once. The issuer then supplies a marked duplicate.',
  Transfer: 'This document belongs to the holder named in it and does not pass to a new owner.',
};

export const spelledFields = ({ fields }: Certificate): [label: string, value: string][] =>
  Object.entries(fields).map(([label, value]) => [label, isCalendarDate(value) ? spellDate(value) : value]);
