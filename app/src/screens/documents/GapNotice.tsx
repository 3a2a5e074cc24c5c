import { daysFromTo, spellDate } from '@fleet/core/calendar';
import type { DateSpan } from '@fleet/core/status';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export const daysIn = ({ from, to }: DateSpan): number => daysFromTo(from, to) + 1;

/** The days between two versions on which neither is valid. */
export function GapNotice({ gap }: { gap: DateSpan }) {
  const { t } = useTranslation('documents');
  const count = daysIn(gap);
  return (
    <Notice
      title={t('gap.title', { count })}
      message={t('gap.days', { count, from: spellDate(gap.from), to: spellDate(gap.to) })}
    />
  );
}
