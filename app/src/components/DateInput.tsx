import { spellDate } from '@fleet/core/calendar';
import { readTypedDate } from '@fleet/core/typed-date';
import { useTranslation } from 'react-i18next';
import { type Reading, type TypedFieldProps, TypedOrPicked } from './TypedOrPicked';

/** A calendar date, `YYYY-MM-DD`, shown with its month as a word. */
export function DateInput(props: TypedFieldProps) {
  const { t } = useTranslation('documents');
  function read(text: string): Reading {
    const typed = readTypedDate(text);
    if ('date' in typed) return { value: typed.date, shown: spellDate(typed.date) };
    if (typed.problem !== 'ambiguous') return { problem: t(`typed.${typed.problem}`) };
    const [one, other] = typed.readings;
    return { problem: t('typed.ambiguous', { one: spellDate(one), other: spellDate(other) }) };
  }
  return <TypedOrPicked {...props} mode="date" read={read} />;
}
