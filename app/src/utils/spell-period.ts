import { spellDate } from '@fleet/core/calendar';
import type { Period } from '@fleet/core/cover';
import { i18next } from '../i18n';

/** "1 Jan 2027 to 31 Dec 2027", or "Until 31 Dec 2027". */
export const spellPeriod = ({ issueDate, expiryDate }: Period): string =>
  issueDate
    ? i18next.t('span', { ns: 'documents', from: spellDate(issueDate), to: spellDate(expiryDate) })
    : i18next.t('until', { ns: 'documents', to: spellDate(expiryDate) });
